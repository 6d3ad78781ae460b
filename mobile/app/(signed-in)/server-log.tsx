import type { LogImport } from '@clickweir/contract';
import { dayOf } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { openLedger } from '@/components/ledger/address';
import { LogProgress } from '@/components/logs/LogProgress';
import { LogResult } from '@/components/logs/LogResult';
import { ProxiesRow } from '@/components/logs/ProxiesRow';
import { ServerKeyRow } from '@/components/logs/ServerKeyRow';
import { useLogImport } from '@/components/logs/useLogImport';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { MAX_LOG_BYTES } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';
import { rangeOfDay } from '@/store/dates';

function OpenClicksButton({ result: { fakeClicks, firstClickAt, lastClickAt } }: { result: LogImport }): ReactNode {
  const { t } = useTranslation();
  const { setRange } = useRange();
  const { reportTimeZone } = useActiveDomain();
  if (!firstClickAt || !lastClickAt) return null;
  const days = {
    from: dayOf(new Date(firstClickAt), reportTimeZone),
    to: dayOf(new Date(lastClickAt), reportTimeZone),
  };
  function open(): void {
    setRange(days.from === days.to ? rangeOfDay(days.to, reportTimeZone) : days);
    openLedger({ verdict: fakeClicks > 0 ? 'fake' : undefined });
  }
  return <Button label={t(fakeClicks > 0 ? 'logs.result.openFake' : 'logs.result.openAll')} onPress={open} />;
}

export default function ServerLogScreen(): ReactNode {
  const { t } = useTranslation();
  const domain = useActiveDomain();
  const { state, start, cancel } = useLogImport(domain.id);
  const footer = (
    <>
      {state.stage === 'choosing' && <Button icon="upload" label={t('logs.import.pick')} onPress={start} />}
      {state.stage === 'sending' && <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />}
      {state.stage === 'done' && <OpenClicksButton result={state.result} />}
      {state.stage === 'done' && <Button variant="secondary" label={t('logs.import.another')} onPress={start} />}
    </>
  );
  return (
    <Screen narrow title={t('logs.import.title')} subtitle={domain.hostname} back="/domains" footer={footer}>
      {state.stage === 'choosing' && (
        <>
          {state.refusal && <Notice tone="bad" message={state.refusal} />}
          <Text>{t('logs.import.intro')}</Text>
          <Text color="secondary">{t('logs.import.formats', { size: MAX_LOG_BYTES / 2 ** 30 })}</Text>
          <Notice icon="shield-check" message={t('logs.import.kept')} />
        </>
      )}
      {state.stage === 'sending' && <LogProgress {...state} />}
      {state.stage === 'done' && <LogResult hostname={domain.hostname} {...state} />}
      {state.stage !== 'sending' && (
        <RowGroup>
          <ProxiesRow domain={domain} />
          <ServerKeyRow domain={domain} />
        </RowGroup>
      )}
    </Screen>
  );
}
