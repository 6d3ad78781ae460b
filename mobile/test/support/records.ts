import { randomUUID } from 'node:crypto';
import { Block, Domain, Id, LeadDetail, Notification, User, VisitorDetail, type Plan } from '@clickweir/contract';
import mapValues from 'lodash/mapValues';

const TEXT_OF_FORMAT = { date: '2027-01-07', 'date-time': '2027-01-07T12:00:00.000Z' };

/** The plainest value that a schema allows, with the given fields in place. */
export function sample(schema, fields = {}) {
  if (schema.anyOf) return sample(schema.anyOf.at(-1));
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') return { ...mapValues(schema.properties, (property) => sample(property)), ...fields };
  if (schema.type === 'string')
    return schema.pattern === Id.pattern ? randomUUID() : (TEXT_OF_FORMAT[schema.format] ?? '1');
  return { array: [], boolean: false, null: null, integer: schema.minimum ?? 0, number: 0 }[schema.type];
}

/** One user's records: a verified domain with a block, a visitor, a lead and two unread notifications. */
export function seedRecords(email: string, plan: Plan) {
  const user = sample(User, { email, plan, pushEnabled: true, mayAddDomains: true });
  const site = { hostname: 'shop.example', displayName: 'Shop', timeZone: 'UTC', reportTimeZone: 'UTC' };
  const owned = { userId: user.id, ownerEmail: email, plan, role: 'owner' };
  const domain = sample(Domain, { ...site, ...owned, verified: true, fraudThreshold: 70 });
  const domainId = domain.id;
  const visitor = sample(VisitorDetail, { domainId, ip: '198.51.100.7' });
  const lead = sample(LeadDetail, {
    domainId,
    formName: 'Quote request',
    fraudScore: 82,
    fields: { email: 'asdf@throwaway.example' },
    answers: [{ key: 'email', label: 'Email', kind: 'email', values: ['asdf@throwaway.example'] }],
    reasons: [{ code: 'email_disposable', points: 82 }],
  });
  return {
    user,
    domains: [domain],
    blocks: [sample(Block, { domainId, value: '203.0.113.9', syncState: 'synced' })],
    visitors: [visitor],
    leads: [lead],
    notifications: [
      sample(Notification, { domainId, kind: 'lead', targetId: lead.id, title: 'New lead' }),
      sample(Notification, { domainId, kind: 'blockAdded', targetId: visitor.id, title: 'Fake click blocked' }),
    ],
  };
}
