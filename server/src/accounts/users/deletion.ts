import type { Dependencies } from '../../core/dependencies';
import { defineEvent } from '../../core/events';
import { users, type UserRow } from './model';
import { signOutEverywhere } from './sign-ins';

export const accountClosed = defineEvent<UserRow>();

/** Closes the account at once. The user's row goes with the last of their domains. */
export async function beginAccountDeletion(deps: Dependencies, user: UserRow): Promise<void> {
  const { db, clock } = deps;
  await db.transaction(async (transaction) => {
    await users(db).update({ deletingSince: clock.now(), passwordHash: null }, { where: { id: user.id }, transaction });
    await signOutEverywhere(deps, user, transaction);
    await accountClosed.publish(deps, user, transaction);
  });
}
