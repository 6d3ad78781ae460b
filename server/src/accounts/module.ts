import type { Module } from '../core/module';
import { forgetClosedAccount } from './activity/forget';
import { activityHandler } from './activity/routes';
import { deleteDomain, deleteDomainsOfClosedAccount } from './domains/deletion';
import { domainHandlers } from './domains/routes';
import { apiKeyHandlers } from './keys/routes';
import { checkPushReceipts, sendPush } from './notifications/push';
import { pushHandlers } from './notifications/push-routes';
import { notificationHandlers } from './notifications/routes';
import { authHandlers } from './users/auth-routes';
import { sendChallengeMail } from './users/challenge-mail';
import { accountCommands } from './users/commands';
import { profileHandlers } from './users/profile-routes';

export const accountsModule: Module = {
  handlers: [
    ...authHandlers,
    ...profileHandlers,
    ...domainHandlers,
    activityHandler,
    ...apiKeyHandlers,
    ...notificationHandlers,
    ...pushHandlers,
  ],
  jobs: [sendChallengeMail, deleteDomain, sendPush, checkPushReceipts],
  subscriptions: [deleteDomainsOfClosedAccount, forgetClosedAccount],
  commands: accountCommands,
};
