import type { Module } from '../core/module';
import { forgetClosedAccount } from './activity/forget';
import { activityHandler } from './activity/routes';
import { deleteDomain, deleteDomainsOfClosedAccount } from './domains/deletion';
import { domainHandlers } from './domains/routes';
import { apiKeyHandlers } from './keys/routes';
import { shareGatheringNotifications } from './notifications/newcomers';
import { checkPushReceipts, sendPush } from './notifications/push';
import { pushHandlers } from './notifications/push-routes';
import { notificationHandlers } from './notifications/routes';
import {
  deleteLostNotifications,
  deleteOldInvitations,
  dropDeletedDomain,
  endTeamOfClosedAccount,
} from './team/cleanup';
import { reportExposedServerKeys } from './team/exposed-server-key';
import { handOverHandler } from './team/hand-over';
import { sendInvitationMail } from './team/invitation-mail';
import { invitationHandlers } from './team/invitation-routes';
import { memberHandlers } from './team/member-routes';
import { membershipHandlers } from './team/membership-routes';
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
    ...memberHandlers,
    ...invitationHandlers,
    ...membershipHandlers,
    handOverHandler,
    ...apiKeyHandlers,
    ...notificationHandlers,
    ...pushHandlers,
  ],
  jobs: [sendChallengeMail, sendInvitationMail, deleteOldInvitations, deleteDomain, sendPush, checkPushReceipts],
  // Those of a closed account run in this order: its memberships end while its row exists, and its name goes last.
  subscriptions: [
    dropDeletedDomain,
    shareGatheringNotifications,
    deleteLostNotifications,
    ...reportExposedServerKeys,
    endTeamOfClosedAccount,
    deleteDomainsOfClosedAccount,
    forgetClosedAccount,
  ],
  commands: accountCommands,
};
