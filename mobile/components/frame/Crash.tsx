import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { palette } from '@/constants/colors';
import { deviceLocale, translationFor } from '@/i18n';

/** Takes the app's place when drawing it fails. It stands outside the store, so it speaks the phone's language. */
export function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = translationFor(deviceLocale());
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="circle-alert"
        tone="bad"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.screen },
});
