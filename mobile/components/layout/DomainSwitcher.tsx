import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space, typography } from '@/constants/theme';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';
import { DomainSheet } from './DomainSheet';

/** Names the active domain. A tap lists the others. */
export function DomainSwitcher(): ReactNode {
  const { t } = useTranslation();
  const active = useActiveDomain();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('ui.switchDomain', { hostname: active.hostname })}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Text variant="label" numberOfLines={1}>
          {active.hostname}
        </Text>
        <Icon name="chevron-down" color="secondary" size={size.iconSmall} />
      </Touchable>
      {open && <DomainSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches up over the title, so that the line itself can stay low.
  switcher: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -typography.title.lineHeight,
    paddingTop: typography.title.lineHeight,
  },
});
