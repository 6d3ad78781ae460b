import { createHmac } from 'node:crypto';
import { stringify } from 'lossless-json';
import { SECOND } from '../../../server/src/core/clock';
import { APP, newId, nowOf, type Form, type Lead, type Page, type World } from './world';

/** A form, and the Page that it belongs to. */
export interface PageForm {
  page: Page;
  form: Form;
}

export function addLead(world: World, form: Form, answers: Record<string, string>, facts: Partial<Lead> = {}): Lead {
  const fields = Object.entries(answers).map(([name, value]) => ({ name, ...(value && { values: [value] }) }));
  const lead: Lead = { id: newId(), createdAt: nowOf(world), fields, platform: 'fb', ...facts };
  form.leads.push(lead);
  return lead;
}

/** Ids are written as numbers, as in Meta's own example. */
export function updateOf({ page, form }: PageForm, leads: Pick<Lead, 'id' | 'createdAt'>[]): string {
  const changes = leads.map(({ id, createdAt }) => ({
    field: 'leadgen',
    value: {
      leadgen_id: BigInt(id),
      page_id: BigInt(page.id),
      form_id: BigInt(form.id),
      created_time: Math.floor(createdAt.getTime() / SECOND),
    },
  }));
  return String(stringify({ object: 'page', entry: [{ id: page.id, time: changes[0]?.value.created_time, changes }] }));
}

export function postSigned({ webhookUrl }: World, body: string, secret = APP.secret): Promise<Response> {
  if (!webhookUrl) throw new Error('No server has connected to the Meta stand-in yet.');
  const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
  const headers = { 'Content-Type': 'application/json', 'X-Hub-Signature-256': signature };
  return fetch(webhookUrl, { method: 'POST', headers, body });
}

/** Tells the server of these leads, and throws unless it answers 200. */
export async function announce(world: World, source: PageForm, leads: Lead[]): Promise<void> {
  const response = await postSigned(world, updateOf(source, leads));
  const text = await response.text();
  if (response.status !== 200) throw new Error(`The webhook answered ${response.status}: ${text}`);
}
