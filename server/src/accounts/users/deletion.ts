import type { Dependencies } from '../../core/dependencies';
import { defineEvent } from '../../core/events';
import { challenges } from './challenges';
import { users, type UserRow } from './model';
import { signIns } from './sign-ins';

export const accountClosed = defineEvent<UserRow>();

/** Closes the account at once. The user's row goes with the last of their domains. */
export async function beginAccountDeletion(deps: Dependencies, user: UserRow): Promise<void> {
  const { db, clock } = deps;
  await db.transaction(async (transaction) => {
    await users(db).update({ deletingSince: clock.now(), passwordHash: null }, { where: { id: user.id }, transaction });
    await signIns(db).destroy({ where: { userId: user.id }, transaction });
    await challenges(db).destroy({ where: { email: user.email }, transaction });
    await accountClosed.publish(deps, user, transaction);
  });
}
