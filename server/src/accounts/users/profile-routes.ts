import { invalidField } from '../../core/http/problem';
import { handle } from '../handler';
import { beginAccountDeletion } from './deletion';
import { signedInPasswordGuard } from './limits';
import { presentUser, users } from './model';
import { isPassword } from './passwords';
import { changePassword } from './sign-ins';

export const profileHandlers = [
  handle('getMe', ({ settings }, { user }) => presentUser(settings, user)),

  handle('updateMe', async ({ db, settings }, { user, body }) => {
    await users(db).update(body, { where: { id: user.id } });
    return presentUser(settings, { ...user, ...body });
  }),

  handle('changePassword', async (deps, { user, body }) => {
    const guarded = signedInPasswordGuard(deps, user.id);
    await guarded(async () => {
      const isRight = await isPassword(user.passwordHash, body.currentPassword);
      if (!isRight) throw invalidField('currentPassword', 'wrong_password');
    });
    return changePassword(deps, user, body.newPassword);
  }),

  handle('deleteMe', (deps, { user }) => beginAccountDeletion(deps, user)),
];
