import type { LogImport } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

const SKIPPED = ['unreadable', 'otherHosts', 'tooOld'] as const;

interface LogResultProps {
  hostname: string;
  fileName: string;
  result: LogImport;
}

/** What an imported log held, and which of its lines were skipped. */
export function LogResult({ hostname, fileName, result }: LogResultProps): ReactNode {
  const { t } = useTranslation();
  const { number, date } = useFormat();
  const { adClicks, firstClickAt, lastClickAt, warnings } = result;
  const figures = [
    [t('metrics.adClicks'), number(adClicks)],
    [t('metrics.fakeClicks'), number(result.fakeClicks)],
    [t('logs.result.newClicks'), number(result.newClicks)],
    [t('logs.result.lines'), number(result.lines)],
  ] as const;
  return (
    <>
      <Card title={fileName}>
        <FigureGrid figures={figures} />
        {firstClickAt && (
          <Text color="secondary">{t('logs.result.span', { from: date(firstClickAt), to: date(lastClickAt) })}</Text>
        )}
        {SKIPPED.filter((kind) => result[kind] > 0).map((kind) => (
          <Text key={kind} color="secondary">
            {t(`logs.result.${kind}`, { count: result[kind], numbers: result.unreadableLines.join(', ') })}
          </Text>
        ))}
      </Card>
      {warnings.map(({ code }) => (
        <Notice key={code} tone="waiting" message={t(`logs.warnings.${code}`, { hostname })} />
      ))}
      {adClicks === 0 && warnings.length === 0 && <Notice message={t('logs.result.noClicks')} />}
    </>
  );
}
