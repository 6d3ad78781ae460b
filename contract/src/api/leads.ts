import { Type, type Static } from 'typebox';
import { closed, Count, Id, IdParams, Nullable, Page, paging, Score, Timestamp } from '../common';
import { route } from '../route';
import { MetaId } from './meta';

/** From this score on, a lead is shown as likely fake. */
export const LIKELY_FAKE_LEAD = 70;

export const LEAD_LABELS = ['unreviewed', 'real', 'fake'] as const;
export const LeadLabel = Type.Enum(LEAD_LABELS);
export type LeadLabel = Static<typeof LeadLabel>;

export const LEAD_REASON_CODES = [
  'email_malformed',
  'email_disposable',
  'email_placeholder',
  'email_gibberish',
  'email_mistyped',
  'phone_impossible',
  'phone_patterned',
  'phone_foreign',
  'name_placeholder',
  'name_fictional',
  'name_gibberish',
  'name_not_a_name',
  'answer_link',
  'answer_spam',
  'answer_junk',
  'answer_disowned',
  'answer_code',
  'answers_identical',
  'test_lead',
  'contact_repeated',
  'contact_renamed',
  'contact_marked_fake',
  'form_burst',
] as const;

export const LeadReason = Type.Object({ code: Type.Enum(LEAD_REASON_CODES), points: Count });
export type LeadReason = Static<typeof LeadReason>;

/** `name` is the person's. A `choice` was picked from the form's own options. */
export const ANSWER_KINDS = ['name', 'email', 'phone', 'website', 'business', 'choice', 'other'] as const;
export type AnswerKind = (typeof ANSWER_KINDS)[number];

export const LeadAnswer = Type.Object({
  key: Type.String(),
  label: Type.String({ description: 'The question as the form words it' }),
  kind: Type.Enum(ANSWER_KINDS),
  values: Type.Array(Type.String()),
});
export type LeadAnswer = Static<typeof LeadAnswer>;

export const Lead = Type.Object({
  id: Id,
  domainId: Id,
  connectionId: Id,
  externalId: Type.String({ description: "Meta's `leadgen_id`" }),
  formId: Nullable(Type.String()),
  formName: Type.String({ description: 'Empty when Meta does not show the form' }),
  name: Nullable(Type.String({ description: 'The name given, or else the first contact' })),
  fields: Type.Record(Type.String(), Type.String(), { description: 'By key; several values are joined by commas' }),
  answers: Type.Array(LeadAnswer, { description: "Every field, in the form's order" }),
  fraudScore: Score,
  reasons: Type.Array(LeadReason, { description: 'Their points add up to the score' }),
  label: LeadLabel,
  source: Nullable(Type.String({ description: 'Where the form was filled in, such as `fb` or `ig`' })),
  organic: Type.Boolean(),
  receivedAt: Timestamp,
  unreadNotificationId: Nullable(Id),
});
export type Lead = Static<typeof Lead>;

export const LeadDetail = Type.Object({
  ...Lead.properties,
  campaignName: Nullable(Type.String()),
});
export type LeadDetail = Static<typeof LeadDetail>;

export const LeadForm = Type.Object({
  id: MetaId,
  name: Type.String(),
  leads: Count,
  unreviewed: Count,
  fake: Type.Integer({ description: 'Marked Fake, or likely fake and unreviewed' }),
});
export type LeadForm = Static<typeof LeadForm>;

const ofLead = { access: 'enterprise', domainFrom: 'lead', path: '/leads/:id', params: IdParams } as const;

export const leadRoutes = {
  listLeadForms: route({
    method: 'get',
    path: '/lead-forms',
    summary: 'Lead forms with their counts, the busiest first',
    access: 'enterprise',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ domainId: Id }),
    response: Page(LeadForm),
  }),
  listLeads: route({
    method: 'get',
    path: '/leads',
    summary: 'Leads, newest first',
    access: 'enterprise',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ domainId: Id, label: Type.Optional(LeadLabel), formId: Type.Optional(MetaId), ...paging }),
    response: Page(Lead),
  }),
  getLead: route({ ...ofLead, method: 'get', summary: 'One lead', needs: 'viewer', response: LeadDetail }),
  labelLead: route({
    ...ofLead,
    method: 'patch',
    summary: 'Mark a lead Real or Fake, or undo that',
    needs: 'manager',
    body: Type.Object({ label: LeadLabel }, closed),
    response: Lead,
  }),
  eraseLead: route({
    ...ofLead,
    method: 'delete',
    needs: 'manager',
    summary: 'Erase a lead. It is never fetched from Meta again',
  }),
};
