import type { Domain } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Share } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Code } from '@/components/ui/Code';
import { useCopy } from '@/hooks/useCopy';
import { useTranslation } from '@/hooks/useTranslation';

/** A domain's script tag, to copy or to pass on. */
export function SnippetCard({ domain: { snippet, hostname } }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();

  async function send(): Promise<void> {
    const message = t('setup.snippet.message', { hostname, snippet });
    try {
      await Share.share({ message });
    } catch (error) {
      // Most desktop browsers have no share sheet. Those that have one throw when it is closed.
      const wasClosed = error instanceof Error && error.name === 'AbortError';
      if (!wasClosed) await copy(message, t('setup.snippet.messageCopied'));
    }
  }

  return (
    <Card title={t('setup.snippet.heading')}>
      <Code>{snippet}</Code>
      <Button compact variant="secondary" icon="copy" label={t('setup.snippet.copy')} onPress={() => copy(snippet)} />
      <Button compact variant="secondary" icon="send" label={t('setup.snippet.send')} onPress={send} />
    </Card>
  );
}
