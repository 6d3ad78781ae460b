import { router, usePathname } from 'expo-router';
import findKey from 'lodash/findKey';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Shield } from '@/components/auth/Mark';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { railWidth, size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { RailItem } from './RailItem';
import { TABS } from './TabBar';

const SHORTCUTS = [
  { path: '/domains', title: 'domains.title', icon: 'globe' },
  { path: '/ledger', title: 'ledger.title', icon: 'list-checks' },
  { path: '/keywords', title: 'keywords.title', icon: 'tag' },
  { path: '/placements', title: 'placements.title', icon: 'tv' },
  { path: '/conversions', title: 'conversions.title', icon: 'shopping-cart' },
  { path: '/blocked', title: 'settings.manage.blocked', icon: 'ban' },
] as const;

/** The screens without an item of their own, under the item that they mark. */
const SCREENS_UNDER = {
  '/dashboard': ['countries', 'savings'],
  '/ads': ['leads', 'meta'],
  '/visitors': ['visitor'],
  '/reports': ['client-report', 'exports', 'refund-pack'],
  '/settings': ['account', 'change-password', 'connect', 'credits', 'rules', 'team'],
  '/domains': ['server-log', 'setup'],
  '/blocked': ['allowlist', 'check', 'exclusions'],
};

function markedPath(pathname: string): string {
  const [, screen = ''] = pathname.split('/');
  return findKey(SCREENS_UNDER, (screens) => screens.includes(screen)) ?? `/${screen}`;
}

/** The five tabs of a wide window, and below them the lists that an agency opens most. */
export function SideRail(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const width = railWidth(useWindowDimensions().width);
  const slim = width === size.railSlim;
  const pathname = usePathname();
  const isOnTab = TABS.some(({ name }) => pathname === `/${name}`);
  const marked = markedPath(pathname);

  return (
    <View role="navigation" style={[styles.rail, { width, paddingTop: top }]}>
      <ScrollView contentContainerStyle={[styles.content, slim && styles.slim]}>
        <Inline style={slim ? styles.slimBrand : styles.brand}>
          <Shield side={size.iconLarge} />
          {!slim && <Text variant="figure">Clickweir</Text>}
        </Inline>
        <View role="tablist" aria-orientation="vertical" style={styles.group}>
          {TABS.map(({ name, icon }) => (
            <RailItem
              key={name}
              role="tab"
              icon={icon}
              label={t(`tabs.${name}`)}
              slim={slim}
              isOpen={marked === `/${name}`}
              onPress={() => (isOnTab ? router.navigate(`/${name}`) : router.dismissTo(`/${name}`))}
            />
          ))}
        </View>
        <View role="group" aria-label={t('rail.shortcuts')} style={[styles.group, styles.shortcuts]}>
          {SHORTCUTS.map(({ path, title, icon }) => (
            <RailItem
              key={path}
              role="link"
              icon={icon}
              label={t(title)}
              slim={slim}
              isOpen={marked === path}
              onPress={() => router.navigate(path)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { backgroundColor: palette.bar, borderRightColor: palette.border, borderRightWidth: size.border },
  content: { padding: space.md, gap: space.md },
  slim: { paddingHorizontal: space.xs },
  brand: { minHeight: size.touch, paddingHorizontal: space.sm },
  slimBrand: { minHeight: size.touch, justifyContent: 'center' },
  group: { gap: space.hair },
  shortcuts: { paddingTop: space.md, borderTopWidth: size.border, borderTopColor: palette.divider },
});
