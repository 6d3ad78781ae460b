import type { Conversion, Lead, RouteName } from '@clickweir/contract';
import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { withChanges, type Change } from '@/store/changes';
import type { RootState } from '@/store/state';

type Labelling = 'labelLead' | 'labelConversion';

interface Known<Item> {
  /** As the server last gave it. */
  saved: Item;
  /** With the changes that still wait to be sent. */
  shown: Item;
}

interface Selectors<Item> {
  selectorOf: (id: string) => (state: RootState) => Item | undefined;
  /** Those whose new label has not reached the server yet. */
  selectRelabelled: (state: RootState) => Known<Item>[];
}

const SOURCES = [({ reads }: RootState) => reads, ({ queue }: RootState) => queue.waiting] as const;

function selectorsOf<Item extends { id: string }>(routes: {
  one: RouteName;
  list: RouteName;
  label: Labelling;
}): Selectors<Item> {
  /** Looks in the newest answer that holds it. */
  function find(reads: RootState['reads'], waiting: Change[], id: string): Known<Item> | undefined {
    const saved = sortBy(Object.values(reads), ({ asOf }) => -(asOf ?? 0))
      .flatMap(({ name, data }) => {
        if (name === routes.one && data) return [data as Item];
        return name === routes.list && data ? (data as { items: Item[] }).items : [];
      })
      .find((item) => item.id === id);
    return (
      saved && {
        saved,
        shown: withChanges({ name: routes.one, input: { params: { id } }, data: saved }, waiting) as Item,
      }
    );
  }

  return {
    selectorOf: (id) => createSelector([...SOURCES], (reads, waiting) => find(reads, waiting, id)?.shown),
    selectRelabelled: createSelector([...SOURCES], (reads, waiting) => {
      const labelling = waiting.filter(({ name }) => name === routes.label) as Change<Labelling>[];
      const ids = new Set(labelling.map(({ input }) => input.params.id));
      return [...ids].flatMap((id) => find(reads, waiting, id) ?? []);
    }),
  };
}

export const knownLeads = selectorsOf<Lead>({ one: 'getLead', list: 'listLeads', label: 'labelLead' });
export const knownConversions = selectorsOf<Conversion>({
  one: 'getConversion',
  list: 'listConversions',
  label: 'labelConversion',
});
