import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { Column } from './Column';
import { ContentWidth } from './grid-context';
import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { Rise } from './Rise';
import { StackedModal } from './StackedModal';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A panel over the screen: at the foot of a phone, and in the middle of a wide window. */
export function Sheet({ visible, title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > size.column;
  if (!visible) return null;
  return (
    <StackedModal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top }]}
      >
        <Rise style={[styles.panel, wide && styles.floating, { paddingBottom: insets.bottom + space.lg }]}>
          <Inline spread style={styles.header}>
            <Text variant="figure" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton bare icon="x" label={t('common.close')} onPress={onClose} />
          </Inline>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <ContentWidth value={undefined}>{children}</ContentWidth>
          </ScrollView>
          {!!footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Rise>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </StackedModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: size.form,
    maxHeight: '92%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.border,
    borderColor: palette.border,
    backgroundColor: palette.screen,
  },
  floating: { borderRadius: radius.sheet },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  title: { paddingVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
