import type { Lead, RouteResponse } from '@clickweir/contract';
import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { withChanges, type Change } from '@/store/changes';
import type { RootState } from '@/store/state';

interface KnownLead {
  /** As the server last gave it. */
  saved: Lead;
  /** With the changes that still wait to be sent. */
  shown: Lead;
}

/** Finds a lead in the newest answer that holds it. */
function findKnownLead(reads: RootState['reads'], waiting: Change[], id: string): KnownLead | undefined {
  const saved = sortBy(Object.values(reads), ({ asOf }) => -(asOf ?? 0))
    .flatMap(({ name, data }) => {
      if (name === 'getLead' && data) return [data as Lead];
      return name === 'listLeads' && data ? (data as RouteResponse<'listLeads'>).items : [];
    })
    .find((lead) => lead.id === id);
  return (
    saved && { saved, shown: withChanges({ name: 'getLead', input: { params: { id } }, data: saved }, waiting) as Lead }
  );
}

const SOURCES = [({ reads }: RootState) => reads, ({ queue }: RootState) => queue.waiting] as const;

export function leadSelector(id: string): (state: RootState) => Lead | undefined {
  return createSelector([...SOURCES], (reads, waiting) => findKnownLead(reads, waiting, id)?.shown);
}

/** The leads whose new label has not reached the server yet. */
export const selectRelabelled = createSelector([...SOURCES], (reads, waiting): KnownLead[] => {
  const labelling = waiting.filter(({ name }) => name === 'labelLead') as Change<'labelLead'>[];
  const ids = new Set(labelling.map(({ input }) => input.params.id));
  return [...ids].flatMap((id) => findKnownLead(reads, waiting, id) ?? []);
});
