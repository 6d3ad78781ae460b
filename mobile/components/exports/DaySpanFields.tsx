import type { DaySpan } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import { DayPicker } from './DayPicker';

interface DaySpanFieldsProps {
  span: DaySpan;
  limits: DaySpan;
  onChange: (span: DaySpan) => void;
}

/** A first and a last day, neither of which can pass the other. */
export function DaySpanFields({ span: { from, to }, limits, onChange }: DaySpanFieldsProps): ReactNode {
  const { t } = useTranslation();
  const pickers = [
    {
      label: t('refundPack.from'),
      value: from,
      min: limits.from,
      max: to,
      onChange: (day: string) => onChange({ from: day, to }),
    },
    {
      label: t('refundPack.to'),
      value: to,
      min: from,
      max: limits.to,
      onChange: (day: string) => onChange({ from, to: day }),
    },
  ];
  return (
    <RowGroup>
      {pickers.map((picker) => (
        <SettingsRow key={picker.label} label={picker.label} control={<DayPicker {...picker} />} />
      ))}
    </RowGroup>
  );
}
