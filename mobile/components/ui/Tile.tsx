import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { size, space, surfaces } from '@/constants/theme';
import { Figure } from './Figure';
import type { IconName } from './Icon';
import { IconBubble } from './IconBubble';
import { Inline } from './Inline';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Change {
  /** Such as "▲ 18%". */
  text: string;
  /** Good is what is good for the user, whichever way the figure moved. */
  tone: Tone;
}

interface TileProps {
  label: string;
  value: string;
  /** With an icon the tile is a large one. */
  icon?: IconName;
  tone?: Tone;
  change?: Change;
  caption?: string;
  onPress?: () => void;
}

/** One figure, its name and how it has changed. */
export function Tile({ label, value, icon, tone, change, caption, onPress }: TileProps): ReactNode {
  const spoken = [`${label}: ${value}`, change?.text, caption].filter(Boolean).join(', ');
  const style = [styles.tile, icon && styles.large];
  const content = (
    <>
      <Inline style={icon ? styles.largeLabel : styles.smallLabel}>
        {icon && <IconBubble icon={icon} tone={tone} size="small" />}
        <Text variant={icon ? 'label' : 'caption'}>{label}</Text>
      </Inline>
      <Figure variant={icon ? 'hero' : 'figure'} value={value} />
      {(change !== undefined || caption !== undefined) && (
        <Text variant="caption">
          {change && <Text variant="tag" color={change.tone}>{`${change.text} `}</Text>}
          {caption}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-label={spoken} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...surfaces.card, flexGrow: 1, paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  large: { paddingVertical: space.md, gap: space.hair },
  largeLabel: { marginBottom: space.xs, columnGap: size.dot },
  // Figures of one row stay level when only some labels wrap.
  smallLabel: { flexGrow: 1, alignItems: 'flex-start' },
});
