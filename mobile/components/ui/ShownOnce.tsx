import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/useCopy';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { Code } from './Code';
import { Notice } from './Notice';

/** A new key or secret, which the server will not give again. */
export function ShownOnce({ secret, copyLabel }: { secret: string; copyLabel: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <>
      <Notice tone="waiting" message={t('serverKey.shownOnce')} />
      <Code>{secret}</Code>
      <Button compact icon="copy" label={copyLabel} onPress={() => copy(secret)} />
    </>
  );
}
