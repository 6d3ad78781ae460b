import type { Module } from '../../core/module';
import { authHandlers } from './auth-routes';
import { sendChallengeMail } from './challenge-mail';
import { accountCommands } from './commands';
import { profileHandlers } from './profile-routes';

export const accountsModule: Module = {
  handlers: [...authHandlers, ...profileHandlers],
  jobs: [sendChallengeMail],
  commands: accountCommands,
};
