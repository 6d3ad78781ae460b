import type { LeadLabel } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/Chips';
import { LEAD_LABELS } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

/** All, or those with one label. */
export function LabelFilter(props: { value: LeadLabel | undefined; onChange: (label?: LeadLabel) => void }): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...LEAD_LABELS].map((value) => ({ value, label: t(`leads.filters.${value ?? 'all'}`) }));
  return <Chips label={t('leads.filter')} options={options} {...props} />;
}
