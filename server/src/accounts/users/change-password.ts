import type { SignIn } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import { challenges } from './challenges';
import { users, type UserRow } from './model';
import { hashPassword } from './passwords';
import { signIns, startSignIn } from './sign-ins';

/** Sets the password, ends every token and mailed link, and signs the caller in afresh. */
export async function changePassword(deps: Dependencies, user: UserRow, password: string): Promise<SignIn> {
  const { db } = deps;
  const passwordHash = await hashPassword(password);
  return db.transaction(async (transaction) => {
    await users(db).update({ passwordHash }, { where: { id: user.id }, transaction });
    await signIns(db).destroy({ where: { userId: user.id }, transaction });
    await challenges(db).destroy({ where: { email: user.email }, transaction });
    return startSignIn(deps, user, transaction);
  });
}
