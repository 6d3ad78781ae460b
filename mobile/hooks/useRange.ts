import type { RangeName } from '@clickweir/contract';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';

/** The date range, which carries across screens. */
export function useRange(): { range: RangeName; setRange: (range: RangeName) => void } {
  const dispatch = useDispatch();
  return {
    range: useAppSelector(({ preferences }) => preferences.range),
    setRange: (range) => dispatch(preferencesChanged({ range })),
  };
}
