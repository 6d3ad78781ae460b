import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useTranslation } from '@/hooks/useTranslation';
import { Bell } from './Bell';
import { DomainSwitcher } from './DomainSwitcher';
import { goBack } from './go-back';

/** Such as a full IPv6 address. */
const LONG_TITLE = 26;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. A path is where it leads when there is no history, and a function replaces what it does. */
  back?: boolean | Href | (() => void);
  domainSwitcher?: boolean;
  bell?: boolean;
  /** IconButtons. */
  actions?: ReactNode;
}

/** A screen's title, with the active domain below it and its buttons at the sides. */
export function Header({ title, subtitle, back, domainSwitcher, bell, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const leave = typeof back === 'function' ? back : (): void => goBack(typeof back === 'boolean' ? undefined : back);
  useAndroidBack(typeof back === 'function' ? back : undefined);
  return (
    <Inline gap="md" style={styles.header}>
      {!!back && <IconButton icon="chevron-left" label={t('common.back')} onPress={leave} />}
      <View style={styles.words}>
        <Text
          variant={title.length > LONG_TITLE ? 'heading' : 'title'}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {!!subtitle && <Text variant="label">{subtitle}</Text>}
        {domainSwitcher && <DomainSwitcher />}
      </View>
      <Inline>
        {actions}
        {bell && <Bell />}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  words: { flex: 1 },
});
