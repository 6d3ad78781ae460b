import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useTranslation } from '@/hooks/useTranslation';
import { InstallGuides } from './InstallGuides';
import { SnippetCard } from './SnippetCard';
import { Verification } from './Verification';

/** The snippet, where to put it, and the check that it works. */
export function InstallInstructions({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const [isVerifying, setIsVerifying] = useState(false);
  return (
    <Column>
      <SnippetCard domain={domain} />
      <InstallGuides domain={domain} />
      {isVerifying || domain.verified ? (
        <Verification domain={domain} />
      ) : (
        <Button label={t('setup.verify.start')} onPress={() => setIsVerifying(true)} />
      )}
    </Column>
  );
}
