import type { Dates } from '@clickweir/contract';
import { useDispatch } from 'react-redux';
import { datesOf, type RangeChoice } from '@/store/dates';
import { useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';
import { selectActiveDomain } from '@/store/selectors';

/** The date range, which carries across screens. `dates` names it in a query. */
export function useRange(): { range: RangeChoice; dates: Dates; setRange: (range: RangeChoice) => void } {
  const dispatch = useDispatch();
  const range = useAppSelector(({ preferences }) => preferences.range);
  return {
    range,
    dates: datesOf(range, useAppSelector(selectActiveDomain)?.reportTimeZone),
    setRange: (chosen) => dispatch(preferencesChanged({ range: chosen })),
  };
}
