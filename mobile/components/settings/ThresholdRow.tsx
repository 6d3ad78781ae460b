import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { space } from '@/constants/theme';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';
import { RehearsalSheet } from './RehearsalSheet';
import { ThresholdSlider } from './ThresholdSlider';

/** The fraud threshold. Moving it only proposes a value, which is rehearsed before it is saved. */
export function ThresholdRow({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const mayChange = useMay('updateDomain', domain.id);
  const [proposed, setProposed] = useState<number | null>(null);
  const [isRehearsing, setIsRehearsing] = useState(false);
  const value = proposed ?? domain.fraudThreshold;

  return (
    <ThresholdSlider value={value} onChange={mayChange ? setProposed : undefined}>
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
    </ThresholdSlider>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end', marginTop: space.md },
});
