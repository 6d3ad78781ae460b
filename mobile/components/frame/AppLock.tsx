import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { palette } from '@/constants/colors';
import { useTranslation } from '@/hooks/useTranslation';
import { confirmOwner } from '@/services/app-lock';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { signOut } from '@/store/session/actions';

/** Long enough to copy a code from another app. */
const GRACE_MS = 60_000;

// iOS presents one modal at a time, and the lock has to cover a sheet that is already open.
const Cover = Platform.OS === 'ios' ? FullWindowOverlay : Modal;

/** With the lock on, hides the app in the app switcher, and asks for its owner at the start and after an absence. */
export function AppLock(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const isEnabled = useAppSelector(({ preferences }) => preferences.lockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener('change', (status) => {
      setIsAway(status !== 'active');
      if (status === 'background') leftAt ??= Date.now();
      if (status !== 'active' || leftAt === null) return;
      if (Math.abs(Date.now() - leftAt) > GRACE_MS) setIsLocked(true);
      leftAt = null;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function unlock(): void {
    Keyboard.dismiss();
    void confirmOwner(t('lock.prompt')).then((isOwner) => isOwner && setIsLocked(false));
  }

  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    if (isLocked) askAtOnce();
  }, [isLocked]);

  if (!isEnabled || (!isLocked && !isAway)) return null;
  return (
    <Cover>
      <View aria-modal style={styles.cover}>
        {isLocked && (
          <EmptyState
            icon="lock"
            title={t('lock.title')}
            message={t('lock.message')}
            action={{ label: t('lock.unlock'), onPress: unlock }}
          >
            <Button variant="plain" label={t('settings.signOut.action')} onPress={() => store.run(signOut)} />
          </EmptyState>
        )}
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'center', backgroundColor: palette.screen },
});
