import type { Parts } from '../../core/dependencies';
import { beginDomainDeletion, removeUserOnceEmpty } from '../domains/deletion';
import { domains } from '../domains/model';
import { challenges } from './challenges';
import { users, type UserRow } from './model';
import { signIns } from './sign-ins';

/** Closes the account at once. The user's row goes with the last of their domains. */
export async function beginAccountDeletion(parts: Parts, user: UserRow): Promise<void> {
  const { db, clock } = parts;
  await db.transaction(async (transaction) => {
    await users(db).update({ deletingSince: clock.now(), passwordHash: null }, { where: { id: user.id }, transaction });
    await signIns(db).destroy({ where: { userId: user.id }, transaction });
    await challenges(db).destroy({ where: { email: user.email }, transaction });
    for (const domain of await domains(db).findAll({ where: { userId: user.id }, order: ['id'], transaction })) {
      await beginDomainDeletion(parts, domain.id, transaction);
    }
    await removeUserOnceEmpty(db, user.id, transaction);
  });
}
