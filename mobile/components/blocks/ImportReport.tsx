import type { ImportResult } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { ImportWaiting } from './ImportWaiting';

const LINES_AT_A_TIME = 50;

function Lines({ title, rows }: { title: string; rows: SettingsRowProps[] }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <RowGroup title={title}>
      {rows.slice(0, shown).map((row, index) => (
        <SettingsRow key={index} {...row} />
      ))}
      {rows.length > shown && (
        <Button variant="plain" label={t('ui.showMore')} onPress={() => setShown(shown + LINES_AT_A_TIME)} />
      )}
    </RowGroup>
  );
}

/** What an import would add or has added, what of that waits, and each line that it skips, with the cause. */
export function ImportReport({ result, stage }: { result: ImportResult; stage: 'preview' | 'report' }): ReactNode {
  const { added, madePermanent, waiting, values, skipped } = result;
  const { t } = useTranslation();
  const format = useFormat();
  const kept = madePermanent > 0 ? t('blockImport.madePermanent', { count: madePermanent }) : undefined;
  return (
    <>
      {(stage === 'preview' || added > 0) && <Notice message={t(`blockImport.${stage}.notice`)} />}
      <Grid>
        <Tile
          icon="circle-check"
          tone="good"
          label={t(`blockImport.${stage}.added`)}
          value={format.number(added)}
          caption={kept}
        />
        <Tile
          icon="circle-alert"
          tone="waiting"
          label={t(`blockImport.${stage}.skipped`)}
          value={format.number(skipped.length)}
        />
      </Grid>
      {added > 0 && <ImportWaiting count={waiting} />}
      <Lines
        title={t('blockImport.skippedLines')}
        rows={skipped.map(({ line, code, text }) => ({
          label: text,
          value: t('blockImport.line', { line }),
          hint: t(`blockImport.causes.${code}`),
        }))}
      />
      <Lines title={t(`blockImport.${stage}.values`)} rows={values.map((label) => ({ label }))} />
    </>
  );
}
