import { RANGES } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';
import { ZoneNote } from './ZoneNote';

interface RangeChipsProps {
  /** The zone of the days, where it may not be the active domain's. */
  timeZone?: string;
  /** Each domain has its own days, so no zone is named. */
  allDomains?: boolean;
}

/** Chooses the date range for every screen at once. */
export function RangeChips({ timeZone, allDomains }: RangeChipsProps): ReactNode {
  const { t } = useTranslation();
  const { range, setRange } = useRange();
  const options = RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }));
  return (
    <>
      <Chips label={t('ranges.label')} options={options} value={range} onChange={setRange} />
      {!allDomains && <ZoneNote timeZone={timeZone} />}
    </>
  );
}
