import type { Domain } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeToCopy } from '@/components/ui/CodeToCopy';
import { useTranslation } from '@/hooks/useTranslation';
import { installScreen } from './install-address';

/** A domain's script tag, and the way to each platform's steps. */
export function SnippetCard({ domain: { id, snippet } }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('setup.snippet.heading')}>
      <CodeToCopy label={t('install.copy.tracker')}>{snippet}</CodeToCopy>
      <Button
        compact
        variant="secondary"
        icon="list-checks"
        label={t('install.allSteps')}
        onPress={() => router.push(installScreen(id))}
      />
    </Card>
  );
}
