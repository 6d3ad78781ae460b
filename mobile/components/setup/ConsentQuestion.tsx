import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Tick } from '@/components/ui/Tick';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

const ANSWERS = [
  ['yes', true],
  ['no', false],
] as const;

/** Asks whether the site needs consent. The tick waits for the server, so it always agrees with the code shown. */
export function ConsentQuestion({ domain: { id, needsConsent } }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useAnnouncedMutation('updateDomain');
  const mayAnswer = useMay('updateDomain', id);
  const [lastAnswer, setLastAnswer] = useState<boolean>();
  const isAnswered = needsConsent !== null;

  function answer(value: boolean): void {
    setLastAnswer(value);
    void run({ params: { id }, body: { needsConsent: value } });
  }

  return (
    <>
      <RowGroup title={t('install.consent.question')} footer={isAnswered ? t('install.consent.replace') : undefined}>
        {ANSWERS.map(([name, value]) => (
          <SettingsRow
            key={name}
            label={t(`install.consent.${name}`)}
            hint={t(`install.consent.${name}Hint`)}
            selected={needsConsent === value}
            control={<Tick checked={needsConsent === value} />}
            loading={isPending && lastAnswer === value}
            onPress={mayAnswer ? () => answer(value) : undefined}
          />
        ))}
      </RowGroup>
      {!isAnswered && (
        <Notice tone="waiting" message={t(mayAnswer ? 'install.consent.unanswered' : 'install.consent.notAsked')} />
      )}
    </>
  );
}
