import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useTranslation } from '@/hooks/useTranslation';

const GUIDES = ['html', 'tagManager', 'wordPress', 'shopify'] as const;
const STEPS = ['first', 'second', 'third'] as const;

/** Tag Manager can drop a script's data attributes, so there the key travels in the address. */
const forTagManager = ({ snippet, siteKey }: Domain): string => snippet.replace('/t.js"', `/t.js?site=${siteKey}"`);

/** Three steps that get the snippet onto a site, for each common way of running one. */
export function InstallGuides({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const [guide, setGuide] = useState<(typeof GUIDES)[number]>('html');
  const options = GUIDES.map((value) => ({ value, label: t(`setup.guides.${value}.name`) }));
  return (
    <Card title={t('setup.guides.heading')}>
      <Chips wrap label={t('setup.guides.heading')} options={options} value={guide} onChange={setGuide} />
      {STEPS.map((step, index) => (
        <Inline key={step} gap="md" style={styles.step}>
          <Text variant="strong" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text>{t(`setup.guides.${guide}.${step}`)}</Text>
        </Inline>
      ))}
      {guide === 'tagManager' && (
        <Button
          compact
          variant="secondary"
          icon="copy"
          label={t('setup.guides.tagManager.copy')}
          onPress={() => copy(forTagManager(domain))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'baseline' },
  number: { flexShrink: 0 },
});
