import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

const PILLS_IN_A_ROW_HEIGHT = 2;

interface NameCellProps {
  leading?: ReactNode;
  name: string;
  detail?: string;
}

/** A row's flag or glyph, its name, and a line below that. */
export function NameCell({ leading, name, detail }: NameCellProps): ReactNode {
  return (
    <>
      {leading}
      <View style={styles.fill}>
        <Text variant="strong">{name}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
    </>
  );
}

export function TwoLines({ first, second }: Record<'first' | 'second', string | null>): ReactNode {
  return (
    <View style={styles.fill}>
      {!!first && (
        <Text variant="small" color="main">
          {first}
        </Text>
      )}
      {!!second && <Text variant="caption">{second}</Text>}
    </View>
  );
}

export function PillsCell({ pills, children }: { pills: PillProps[]; children?: ReactNode }): ReactNode {
  const isTall = !!children || pills.length > PILLS_IN_A_ROW_HEIGHT;
  return (
    <View style={[styles.fill, isTall && styles.tall]}>
      <Inline wrap gap="hair">
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tall: { gap: space.hair, paddingVertical: space.sm },
});
