import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Figure } from './Figure';
import { Grid } from './Grid';
import { Text } from './Text';

interface FigureGridProps {
  figures: readonly (readonly [label: string, value: string])[];
  variant?: 'figure' | 'strong';
}

/** A card's labelled figures, in as many columns as their lengths allow. */
export function FigureGrid({ figures, variant }: FigureGridProps): ReactNode {
  return (
    <Grid aligned minCell={size.row} inset={space.lg}>
      {figures.map(([label, value]) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Figure variant={variant} value={value} />
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, justifyContent: 'space-between' },
});
