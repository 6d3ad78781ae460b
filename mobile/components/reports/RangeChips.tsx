import { useState, type ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { RANGES } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';
import { CustomRangeSheet } from './CustomRangeSheet';
import { MissingDaysNote } from './MissingDaysNote';
import { ZoneNote } from './ZoneNote';

interface RangeChipsProps {
  /** The zone of the days, where it may not be the active domain's. */
  timeZone?: string;
  /** Each domain has its own days, so no zone is named. */
  allDomains?: boolean;
  /** The screen shows single clicks, which a short retention can end within any range. */
  singleClicks?: boolean;
}

/** Chooses the date range for every screen at once. */
export function RangeChips({ timeZone, allDomains, singleClicks }: RangeChipsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { dates, setRange } = useRange();
  const { range, from, to } = dates;
  const [isChoosing, setIsChoosing] = useState(false);
  const options = [
    ...RANGES.map((value) => ({ value, label: t(`ranges.${value}`) })),
    { value: undefined, label: from && to ? format.span({ from, to }) : t('ranges.custom') },
  ];
  const mayLackDays = singleClicks || !range || range === 'last_month';
  return (
    <>
      <Chips
        label={t('ranges.label')}
        options={options}
        value={range}
        onChange={(chosen) => (chosen ? setRange(chosen) : setIsChoosing(true))}
      />
      {!allDomains && <ZoneNote timeZone={timeZone} />}
      {!allDomains && mayLackDays && <MissingDaysNote />}
      {isChoosing && <CustomRangeSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
