import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DisclosureProps {
  summary: ReactNode;
  children: ReactNode;
}

/** A line that a tap opens, to show the details below it. */
export function Disclosure({ summary, children }: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.line}>
        <View style={styles.summary}>{summary}</View>
        <View style={isOpen && styles.turned}>
          <Icon name="chevron-down" color="accent" size={size.iconSmall} />
        </View>
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
  turned: { transform: [{ rotate: '180deg' }] },
});
