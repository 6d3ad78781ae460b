import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Tone } from '@/constants/colors';
import { size, space, surfaces } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconBubble } from './IconBubble';
import { Inline } from './Inline';
import { Pill, type PillProps } from './Pill';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'testID' | 'children'> {
  title: string;
  subtitle?: string;
  /** A flag or any other element, in place of the icon's bubble. */
  leading?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  pills?: PillProps[];
  /** A status or a value. It moves below the text when the row is cramped. */
  trailing?: ReactNode;
  /** A score, a switch or a glyph, which always stays at the side. */
  accessory?: ReactNode;
  /** Given while rows are being selected. It makes the row a checkbox. */
  selected?: boolean;
  onPress?: () => void;
}

/** One item of a list, on a bordered surface of its own. */
export function ListRow({ selected, ...given }: ListRowProps): ReactNode {
  const props: ListRowProps =
    selected === undefined
      ? given
      : { ...given, role: 'checkbox', 'aria-checked': selected, leading: <Tick checked={selected} /> };
  const { title, subtitle, leading, icon, tone, pills = [], trailing, accessory, onPress, children, ...rest } = props;
  const content = (
    <RowContent
      leading={leading ?? (icon && <IconBubble icon={icon} tone={tone} />)}
      trailing={accessory ?? trailing}
      pinned={accessory !== undefined}
    >
      <Text variant="strong">{title}</Text>
      {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      {children}
      {pills.length > 0 && (
        <Inline wrap gap="xs" style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Inline>
      )}
    </RowContent>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.row, minHeight: size.row, justifyContent: 'center', padding: space.md },
  pills: { marginTop: space.hair },
});
