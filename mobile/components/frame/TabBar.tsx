import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette } from '@/constants/colors';
import { size, space, surfaces } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';

export const TABS = [
  { name: 'dashboard', icon: 'house' },
  { name: 'ads', icon: 'megaphone' },
  { name: 'visitors', icon: 'users' },
  { name: 'reports', icon: 'chart-column' },
  { name: 'settings', icon: 'settings' },
] as const;

/** The five tabs. Like the system's own bars it keeps its text size, and iOS enlarges a tab on a long press. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  // The side rail has the tabs then.
  if (useIsWide()) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isOpen = state.routes[state.index]?.name === name;
          const color = isOpen ? 'accent' : 'faint';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isOpen}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} size={space.xxl} />
              <Text variant={isOpen ? 'tag' : 'caption'} color={color} allowFontScaling={false}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.bar, borderTopColor: palette.border, borderTopWidth: size.border },
  tabs: { ...surfaces.column, flexDirection: 'row', height: size.tabBar, paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.hair },
});
