import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SliderRow } from '@/components/forms/SliderRow';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { THRESHOLD } from '@/generated/constants';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';
import { RehearsalSheet } from './RehearsalSheet';

/** The fraud threshold. Moving it only proposes a value, which is rehearsed before it is saved. */
export function ThresholdRow({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const mayChange = useMay('updateDomain', domain.id);
  const [proposed, setProposed] = useState<number | null>(null);
  const [isRehearsing, setIsRehearsing] = useState(false);
  const value = proposed ?? domain.fraudThreshold;

  return (
    <SliderRow
      icon="gauge"
      tone="waiting"
      label={t('settings.protection.threshold')}
      hint={t('settings.protection.thresholdHint')}
      min={THRESHOLD.min}
      max={THRESHOLD.max}
      value={value}
      onChange={mayChange ? setProposed : undefined}
    >
      <Inline spread style={styles.ends}>
        <Text variant="caption">{t('settings.protection.strict')}</Text>
        <Text variant="caption">{t('settings.protection.lenient')}</Text>
      </Inline>
      {value !== domain.fraudThreshold && (
        <Inline wrap style={styles.buttons}>
          <Button compact variant="plain" label={t('common.cancel')} onPress={() => setProposed(null)} />
          <Button compact label={t('rehearsal.open')} onPress={() => setIsRehearsing(true)} />
        </Inline>
      )}
      {isRehearsing && (
        <RehearsalSheet
          domain={domain}
          edits={{ fraudThreshold: value }}
          onSaved={() => setProposed(null)}
          onClose={() => setIsRehearsing(false)}
        />
      )}
    </SliderRow>
  );
}

const styles = StyleSheet.create({
  ends: { marginTop: space.xs },
  buttons: { justifyContent: 'flex-end', marginTop: space.md },
});
