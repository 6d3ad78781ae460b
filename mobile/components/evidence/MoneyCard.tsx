import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Figure } from '@/components/ui/Figure';
import type { IconName } from '@/components/ui/Icon';
import { IconBubble } from '@/components/ui/IconBubble';
import { Pill } from '@/components/ui/Pill';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { palette, type Tone } from '@/constants/colors';
import { size, space } from '@/constants/theme';

export type Working = [label: string, value: string][];

interface MoneyCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Whether the figure was counted or estimated. */
  basis: string;
  value: string;
  explanation: string;
  working: Working;
}

/** An amount, what it means, and the sums that lead to it. */
export function MoneyCard({ icon, tone, title, basis, value, explanation, working }: MoneyCardProps): ReactNode {
  return (
    <Card fill role="group" aria-label={title} style={styles.card}>
      <RowContent leading={<IconBubble icon={icon} tone={tone} size="small" />} trailing={<Pill quiet label={basis} />}>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      </RowContent>
      <Figure variant="hero" value={value} />
      <Text variant="small">{explanation}</Text>
      {working.length > 0 && (
        <View style={styles.working}>
          {working.map(([label, sum], index) => (
            <View key={index} style={styles.line}>
              <FactRow label={label} value={sum} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  working: { marginTop: space.xs, marginBottom: -space.md },
  line: { borderTopWidth: size.border, borderTopColor: palette.divider },
});
