import { MetaId } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { SECOND } from '../../../core/clock';
import type { Graph } from '../client';
import { fieldsOf, listAll, OptionalText, pagesOf } from './calls';

const Page = Type.Object({ id: MetaId, name: OptionalText, access_token: OptionalText });
export type Page = Static<typeof Page>;

const SubscribedApp = Type.Object({ id: MetaId, subscribed_fields: Type.Optional(Type.Array(Type.String())) });

const Question = Type.Object({
  key: OptionalText,
  label: OptionalText,
  type: OptionalText,
  options: Type.Optional(Type.Array(Type.Object({ key: OptionalText, value: OptionalText }))),
});
export type Question = Static<typeof Question>;

const Form = Type.Object({
  id: MetaId,
  name: OptionalText,
  status: OptionalText,
  locale: OptionalText,
  questions: Type.Optional(Type.Array(Question)),
});
export type Form = Static<typeof Form>;

const Field = Type.Object({ name: OptionalText, values: Type.Optional(Type.Unknown()) });
export type Field = Static<typeof Field>;

const SubmittedLead = Type.Object({
  id: MetaId,
  created_time: OptionalText,
  field_data: Type.Optional(Type.Array(Field)),
  form_id: OptionalText,
  campaign_id: OptionalText,
  is_organic: Type.Optional(Type.Boolean()),
  platform: OptionalText,
  custom_disclaimer_responses: Type.Optional(
    Type.Array(Type.Object({ checkbox_key: OptionalText, is_checked: Type.Optional(Type.Unknown()) })),
  ),
});
export type SubmittedLead = Static<typeof SubmittedLead>;

export function listPages(graph: Graph): Promise<Page[]> {
  return listAll(graph, { path: 'me/accounts', item: Page });
}

export async function isSubscribed(graph: Graph, pageId: string, appId: string): Promise<boolean> {
  const apps = await listAll(graph, {
    path: `${pageId}/subscribed_apps`,
    item: SubscribedApp,
    params: { fields: undefined },
  });
  return apps.some(({ id, subscribed_fields = [] }) => id === appId && subscribed_fields.includes('leadgen'));
}

export function listForms(graph: Graph, pageId: string): Promise<Form[]> {
  return listAll(graph, { path: `${pageId}/leadgen_forms`, item: Form });
}

export function getLead(graph: Graph, leadId: string): Promise<SubmittedLead> {
  return graph({ path: leadId, params: { fields: fieldsOf(SubmittedLead) }, answer: SubmittedLead });
}

export function leadsSince(graph: Graph, formId: string, since: Date): AsyncGenerator<SubmittedLead[]> {
  const filtering = [{ field: 'time_created', operator: 'GREATER_THAN', value: Math.floor(since.getTime() / SECOND) }];
  return pagesOf(graph, { path: `${formId}/leads`, item: SubmittedLead, params: { filtering } });
}
