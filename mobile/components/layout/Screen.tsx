import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/Column';
import { ContentWidth } from '@/components/ui/grid-context';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { palette } from '@/constants/colors';
import { railWidth, size, space, surfaces } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { Header, type HeaderProps } from './Header';
import { OfflineStrip } from './OfflineStrip';
import { PullToRefresh } from './PullToRefresh';
import { ReconnectBanner } from './ReconnectBanner';
import { SkippedBehind } from './SkippedBehind';
import { useIsOpening } from './useIsOpening';

export interface ScreenProps extends Partial<HeaderProps> {
  /** The main action, which stays at the foot and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** For a form: it stays narrow in a wide window, and is not pulled to refresh. */
  narrow?: boolean;
  /** For grids and tables: it takes all the room beside the rail of a wide window. */
  fill?: boolean;
  /** In the middle of the height, like signing in. */
  centered?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard, the header, the strips and a readable column. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, footer, scroll = true, narrow, fill, centered, children, ...header } = props;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isPage = useIsWide() && fill;
  const pageWidth = Math.min(width - railWidth(width), size.page) - 2 * surfaces.page.paddingHorizontal;
  const isOpening = useIsOpening() && !narrow;
  const content = (
    <ContentWidth value={isPage ? pageWidth : undefined}>{isOpening ? <SkeletonCards /> : children}</ContentWidth>
  );
  const column = [isPage ? surfaces.page : surfaces.column, narrow && styles.narrow];
  const safeSides = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const paddingBottom = space.xxl + (footer ? 0 : insets.bottom);
  return (
    <SkippedBehind>
      <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, safeSides]}>
        <Column gap="sm" style={[column, styles.top]}>
          {title !== undefined && <Header title={title} {...header} />}
          <OfflineStrip />
          {header.domainSwitcher && <ReconnectBanner />}
        </Column>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={narrow ? undefined : <PullToRefresh />}
            contentContainerStyle={[column, styles.content, centered && styles.centered, { paddingBottom }]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={styles.list}>{content}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
            <Column gap="sm" style={[column, isPage && styles.buttonLine]}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </SkippedBehind>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.screen },
  top: { paddingTop: space.md, paddingBottom: space.sm },
  content: { gap: space.md, paddingTop: space.xs },
  narrow: { maxWidth: size.form },
  centered: { flexGrow: 1, justifyContent: 'center' },
  list: { flex: 1 },
  buttonLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  footer: {
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderTopColor: palette.border,
    backgroundColor: palette.bar,
  },
});
