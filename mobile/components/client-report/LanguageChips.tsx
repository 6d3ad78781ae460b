import type { Locale } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Chips, type ChoiceProps } from '@/components/ui/Chips';
import { LOCALES } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES } from '@/i18n';

/** A reader's language, which need not be the user's. */
export function LanguageChips(choice: Pick<ChoiceProps<Locale>, 'value' | 'onChange'> & { label?: string }): ReactNode {
  const { t } = useTranslation();
  const options = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return <Chips wrap label={t('clientReport.language')} options={options} {...choice} />;
}
