import { Type, type Static } from 'typebox';
import { closed, Count, Day, Id, IdParams, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';

export const NOTIFICATION_KINDS = [
  'lead',
  'blockAdded',
  'blocksRotated',
  'syncFailed',
  'connectionExpired',
  'connectionExpiring',
  'trackerQuiet',
  'fraudSpike',
  'quotaSpent',
  'listFull',
  'removalFailed',
  'stillExcluded',
  'leftBehind',
  'disconnectHeld',
  'accountProblem',
  'leadsStopped',
  'suspectPlacement',
  'placementSyncFailed',
  'placementStillExcluded',
  'workerDown',
  'googleFailing',
  'proxyMisconfigured',
  'metaUnprotected',
  'webhookGone',
  'webhookFailing',
  'logQuiet',
  'serverKeyExposed',
] as const;
export const NotificationKind = Type.Enum(NOTIFICATION_KINDS);
export type NotificationKind = Static<typeof NotificationKind>;

const target = {
  kind: NotificationKind,
  domainId: Id,
  targetId: Type.String({
    description:
      'The lead (lead), visitor (blockAdded), block (syncFailed, removalFailed, stillExcluded), connection (connectionExpired, connectionExpiring, accountProblem) or webhook endpoint (webhookGone, webhookFailing); otherwise the domain',
  }),
  day: Type.Optional(Day),
};

export const Notification = Type.Object({
  id: Id,
  userId: Id,
  ...target,
  title: Type.String(),
  body: Type.String(),
  read: Type.Boolean(),
  createdAt: Timestamp,
});
export type Notification = Static<typeof Notification>;

/** The `data` of a push. */
export const PushData = Type.Object({ notificationId: Id, userId: Type.Optional(Id), ...target });
export type PushData = Static<typeof PushData>;

export const PushRefusal = Type.Object({
  code: Type.String({ description: "Expo's error code, or `Unavailable` when its service gave no usable answer" }),
  message: Type.String(),
});
export type PushRefusal = Static<typeof PushRefusal>;

export const PushStatus = Type.Object({ registered: Type.Boolean(), refusal: Nullable(PushRefusal) });
export type PushStatus = Static<typeof PushStatus>;

const Unread = Type.Object({ unread: Count });

export const notificationRoutes = {
  listNotifications: route({
    method: 'get',
    path: '/notifications',
    summary: "Notifications, newest first, in the user's language",
    access: 'user',
    needs: 'person',
    query: Type.Object({ filter: Type.Optional(Type.Enum(['all', 'unread'])), ...paging }),
    response: Type.Object({ ...Page(Notification).properties, ...Unread.properties }),
  }),
  getUnreadCount: route({
    method: 'get',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    needs: 'person',
    response: Unread,
  }),
  readAllNotifications: route({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark every notification read',
    access: 'user',
    needs: 'person',
    response: Unread,
  }),
  readNotification: route({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark one notification read',
    access: 'user',
    needs: 'person',
    params: IdParams,
    response: Unread,
  }),
  getPushStatus: route({
    method: 'get',
    path: '/push-token',
    summary: 'Whether this phone is registered for pushes, and why its last one failed',
    access: 'user',
    needs: 'person',
    response: PushStatus,
  }),
  sendTestPush: route({
    method: 'post',
    path: '/push-token/test',
    summary: 'Send this phone a push, if it is registered. A refusal by Apple or Google shows in its status soon after',
    access: 'user',
    needs: 'person',
    response: PushStatus,
  }),
  registerPushToken: route({
    method: 'put',
    path: '/push-token',
    summary: 'Send pushes to this phone for as long as this sign-in lasts',
    access: 'user',
    needs: 'person',
    body: Type.Object(
      { pushToken: Type.String({ maxLength: 200, pattern: '^Expo(nent)?PushToken\\[[\\w.:-]+\\]$' }) },
      closed,
    ),
  }),
  removePushToken: route({
    method: 'delete',
    path: '/push-token',
    summary: 'Stop pushes to this phone',
    access: 'user',
    needs: 'person',
  }),
};
