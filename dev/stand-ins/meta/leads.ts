import { orderBy } from 'lodash-es';
import { SECOND } from '../../../server/src/core/clock';
import {
  badParameter,
  graphTime,
  jsonParameter,
  paged,
  Refusal,
  requirePermission,
  withFields,
  type Call,
  type NodeHandler,
} from './call';
import { chargePage } from './points';
import { APP, type Form, type Lead } from './world';

function leadRecord(form: Form, { id, createdAt, fields, campaignId, platform, consents }: Lead): object {
  const ad = {
    ad_id: campaignId && `${campaignId}2`,
    adset_id: campaignId && `${campaignId}1`,
    campaign_id: campaignId,
  };
  const answers = { field_data: fields, custom_disclaimer_responses: consents };
  return {
    id,
    created_time: graphTime(createdAt),
    form_id: form.id,
    is_organic: !campaignId,
    platform,
    ...ad,
    ...answers,
  };
}

function requireLeadAccess(call: Call): void {
  requirePermission(call, 'leads_retrieval');
  const { page } = call.token;
  if (page) chargePage(call, page);
  if (page?.leadsDenied) throw new Refusal(200, '(#200) CRM access has been revoked from Lead Access Manager');
}

export const pageNode: NodeHandler = (call, id) => {
  const { page, person } = call.token;
  if (page?.id !== id) {
    if (!person.pages.some((own) => own.id === id)) return undefined;
    throw new Refusal(210, '(#210) A page access token is required to request this resource.');
  }
  if (call.action === 'GET leadgen_forms') {
    requirePermission(call, 'pages_manage_ads');
    chargePage(call, page);
    return paged(
      page.forms.map(({ leads, ...form }) => form),
      call,
    );
  }
  if (!call.action.endsWith(' subscribed_apps')) return undefined;
  requirePermission(call, 'pages_manage_metadata');
  if (call.action.startsWith('GET'))
    return { data: page.subscribed ? [{ id: APP.id, subscribed_fields: ['leadgen'] }] : [] };
  const subscribes = call.action.startsWith('POST');
  if (subscribes && !call.params.subscribed_fields?.includes('leadgen'))
    throw badParameter('The parameter subscribed_fields is required');
  page.subscribed = subscribes;
  return { success: subscribes ? 'true' : true };
};

export const formNode: NodeHandler = (call, id) => {
  const form = call.token.page?.forms.find((candidate) => candidate.id === id);
  if (!form || call.action !== 'GET leads') return undefined;
  requireLeadAccess(call);
  const [filter] = call.params.filtering
    ? jsonParameter<{ field: string; operator: string; value: number }[]>(call, 'filtering')
    : [];
  if (filter && (filter.field !== 'time_created' || filter.operator !== 'GREATER_THAN'))
    throw badParameter(`Filtering field '${filter.field}' with operation '${filter.operator}' is not supported`);
  const found = form.leads.filter(({ createdAt }) => Math.floor(createdAt.getTime() / SECOND) > (filter?.value ?? 0));
  return paged(
    orderBy(found, 'createdAt', 'desc').map((lead) => leadRecord(form, lead)),
    call,
  );
};

export const leadNode: NodeHandler = (call, id) => {
  for (const form of call.token.page?.forms ?? []) {
    const lead = form.leads.find((candidate) => candidate.id === id);
    if (!lead || call.action !== 'GET') continue;
    requireLeadAccess(call);
    return withFields(leadRecord(form, lead), call);
  }
  return undefined;
};
