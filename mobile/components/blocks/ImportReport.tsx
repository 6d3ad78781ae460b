import type { ImportResult } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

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

/** What an import added, and each line that it skipped, with the cause. */
export function ImportReport({ added, madePermanent, values, skipped }: ImportResult): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const kept = madePermanent > 0 ? t('blockImport.madePermanent', { count: madePermanent }) : undefined;
  return (
    <>
      <Grid>
        <Tile
          icon="circle-check"
          tone="good"
          label={t('blockImport.added')}
          value={format.number(added)}
          caption={kept}
        />
        <Tile
          icon="circle-alert"
          tone="waiting"
          label={t('blockImport.skipped')}
          value={format.number(skipped.length)}
        />
      </Grid>
      <Lines
        title={t('blockImport.skippedLines')}
        rows={skipped.map(({ line, code, text }) => ({
          label: text,
          value: t('blockImport.line', { line }),
          hint: t(`blockImport.causes.${code}`),
        }))}
      />
      <Lines title={t('blockImport.nowBlocked')} rows={values.map((label) => ({ label }))} />
    </>
  );
}
