import type { DaySpan } from '@clickweir/contract';
import { spanError } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { DayPicker } from './DayPicker';

interface DaySpanFieldsProps {
  span: DaySpan;
  limits: DaySpan;
  onChange: (span: DaySpan) => void;
}

/** A first and a last day, with what is wrong about them below the one at fault. */
export function DaySpanFields({ span, limits, onChange }: DaySpanFieldsProps): ReactNode {
  const { t } = useTranslation();
  const error = spanError(span, limits.to, limits.from);
  return (
    <RowGroup>
      {(['from', 'to'] as const).map((field) => {
        const picker = { label: t(`ranges.${field}`), value: span[field], min: limits.from, max: limits.to };
        return (
          <View key={field}>
            <SettingsRow
              label={picker.label}
              control={
                <DayPicker {...picker} onChange={(day) => onChange({ from: span.from, to: span.to, [field]: day })} />
              }
            />
            {error?.field === field && (
              <Text role="alert" variant="small" color="bad" style={styles.error}>
                {t(`fieldErrors.${error.code}`)}
              </Text>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: space.md } });
