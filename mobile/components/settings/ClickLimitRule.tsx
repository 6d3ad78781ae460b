import type { DomainRules } from '@clickweir/contract';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SliderRow } from '@/components/forms/SliderRow';
import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Column';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

const SUGGESTED = { clicks: 3, hours: 24 };
const MAX_CLICKS = 20;
const USUAL_HOURS = [1, 6, 24, 7 * 24, 30 * 24];

interface ClickLimitRuleProps {
  limit: DomainRules['clickLimit'];
  onChange?: (limit: DomainRules['clickLimit']) => void;
}

/** So many clicks in so long a time. */
export function ClickLimitRule({ limit, onChange }: ClickLimitRuleProps): ReactNode {
  const { t } = useTranslation();
  const periods = sortBy(uniq([...USUAL_HOURS, (limit ?? SUGGESTED).hours])).map((value) => ({
    value,
    label: value % 24 === 0 ? t('units.days', { count: value / 24 }) : t('units.hours', { count: value }),
  }));
  return (
    <RowGroup>
      <SwitchRow
        icon="mouse-pointer-click"
        label={t('rules.clickLimit.label')}
        hint={t('rules.clickLimit.hint')}
        value={limit !== null}
        onChange={onChange && ((isOn) => onChange(isOn ? SUGGESTED : null))}
      />
      {limit && (
        <SliderRow
          label={t('rules.clickLimit.clicks')}
          min={1}
          max={MAX_CLICKS}
          value={limit.clicks}
          onChange={onChange && ((clicks) => onChange({ ...limit, clicks }))}
        />
      )}
      {limit && !onChange && (
        <SettingsRow
          label={t('rules.clickLimit.period')}
          value={periods.find(({ value }) => value === limit.hours)?.label}
        />
      )}
      {limit && onChange && (
        <Column gap="xs" style={styles.period}>
          <Text>{t('rules.clickLimit.period')}</Text>
          <Chips
            wrap
            label={t('rules.clickLimit.period')}
            options={periods}
            value={limit.hours}
            onChange={(hours) => onChange({ ...limit, hours })}
          />
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  period: { paddingVertical: space.md },
});
