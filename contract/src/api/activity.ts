import { Type, type Static } from 'typebox';
import { Count, Id, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';

export const ACTIVITY_ACTIONS = [
  'block.added',
  'block.removed',
  'block.madePermanent',
  'block.noteChanged',
  'block.retried',
  'block.imported',
  'block.importUndone',
  'exclusion.removed',
  'allowlist.added',
  'allowlist.removed',
  'allowlist.noteChanged',
  'placement.excluded',
  'placement.restored',
  'placement.retried',
  'rule.changed',
  'setting.changed',
  'domain.created',
  'domain.handedOver',
  'hostname.dismissed',
  'serverKey.renewed',
  'connection.made',
  'connection.renewed',
  'connection.accountChosen',
  'connection.retried',
  'connection.ended',
  'lead.labelled',
  'lead.erased',
  'conversion.labelled',
  'conversion.erased',
  'visitor.erased',
  'file.exported',
  'log.imported',
  'recipient.added',
  'recipient.removed',
  'member.invited',
  'member.joined',
  'member.changed',
  'member.removed',
  'member.left',
  'invitation.withdrawn',
  'invitation.declined',
  'key.created',
  'key.changed',
  'key.deleted',
  'webhook.created',
  'webhook.changed',
  'webhook.deleted',
] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

export const ActivityEntry = Type.Object({
  id: Id,
  at: Timestamp,
  actor: Nullable(Type.String({ description: "An e-mail address or a key's name. Null once that account is deleted" })),
  actorKind: Type.Enum(['person', 'apiKey', 'serverKey', 'operator']),
  action: Type.String({ description: `One of ${ACTIVITY_ACTIONS.join(', ')}. A later release may add more` }),
  target: Nullable(
    Type.String({
      description:
        "What was changed, such as a block's value or a setting's name. Of many, the first three. Null once erased",
    }),
  ),
  count: Nullable(Count),
  before: Type.Unknown({ description: 'The old value of a setting, a label or a role. Otherwise null' }),
  after: Type.Unknown({ description: 'Its new value' }),
});
export type ActivityEntry = Static<typeof ActivityEntry>;

export const activityRoutes = {
  listActivity: route({
    method: 'get',
    path: '/activity',
    summary: 'Who changed what in a domain, newest first',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      domainId: Id,
      about: Type.Optional(
        Type.String({
          maxLength: 200,
          description:
            'Only what concerns these addresses, ranges, devices or ids of visitors, leads and conversions, with commas between them',
        }),
      ),
      ...paging,
    }),
    response: Page(ActivityEntry),
  }),
};
