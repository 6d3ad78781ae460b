import type { Lead, LeadForm, LeadLabel, RouteResponse } from '@clickweir/contract';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import { LIKELY_FAKE_LEAD } from '@/generated/constants';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useAppSelector } from '@/store/hooks';
import { knownLeads } from './known-leads';

const isUnreviewed = ({ label }: Lead): boolean => label === 'unreviewed';
const isFake = (lead: Lead): boolean =>
  lead.label === 'fake' || (isUnreviewed(lead) && lead.fraudScore >= LIKELY_FAKE_LEAD);

/** The domain's forms, with counts that follow the labels which still wait to be sent. */
export function useLeadForms(domainId: string): LeadForm[] {
  const relabelled = useAppSelector(knownLeads.selectRelabelled);
  return usePagedQuery('listLeadForms', { query: { domainId } }).items.map((form) => {
    const own = relabelled.filter(({ saved }) => saved.domainId === domainId && saved.formId === form.id);
    const recount = (count: number, counts: (lead: Lead) => boolean): number =>
      Math.max(0, count + sumBy(own, ({ saved, shown }) => Number(counts(shown)) - Number(counts(saved))));
    return { ...form, unreviewed: recount(form.unreviewed, isUnreviewed), fake: recount(form.fake, isFake) };
  });
}

/** A list of leads. One that is labelled moves between the lists at once, offline too. */
export function useLeads(query: {
  domainId: string;
  label?: LeadLabel;
  formId?: string;
}): PagedQuery<RouteResponse<'listLeads'>> {
  const list = usePagedQuery('listLeads', { query });
  const relabelled = useAppSelector(knownLeads.selectRelabelled).map(({ shown }) => shown);
  if (list.isPrevious) return list;
  const { domainId, label, formId } = query;
  const items = unionBy(list.items, relabelled, 'id').filter(
    (lead) => lead.domainId === domainId && (!label || lead.label === label) && (!formId || lead.formId === formId),
  );
  return { ...list, items: orderBy(items, 'receivedAt', 'desc') };
}
