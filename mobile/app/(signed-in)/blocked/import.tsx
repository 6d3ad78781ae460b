import type { ImportResult } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { ImportRefusal, type ColumnChoice } from '@/components/blocks/ImportRefusal';
import { ImportReport } from '@/components/blocks/ImportReport';
import { useUndoImport } from '@/components/blocks/useUndoImport';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_IMPORT_BYTES } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { pickFile, type PickedFile } from '@/services/pick-file';

const EXAMPLE = '203.0.113.9\n198.51.100.0/24\n192.0.2.*';

const leave = (): void => goBack('/blocked');

export default function ImportBlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { id: domainId, hostname } = useActiveDomain();
  const importing = useMutation('importBlocks');
  const undo = useUndoImport(leave);
  const { isGuarding, guard } = useDoubleTapGuard();
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState<PickedFile>();
  const [sent, setSent] = useState<string | ArrayBuffer>();
  const [answer, setAnswer] = useState<{ stage: 'preview' | 'report'; result: ImportResult; choice: ColumnChoice }>();
  const body = file?.bytes ?? pasted;
  useLeaveGuard(pasted.trim() !== '' && answer?.stage !== 'report');
  const frame = { narrow: true, title: t('blockImport.title'), subtitle: hostname, back: '/blocked' } as const;

  async function pick(): Promise<void> {
    const picked = await pickFile(MAX_IMPORT_BYTES);
    if (typeof picked === 'object') setFile(picked);
    else if (picked !== 'cancelled') toast(t(`blockImport.${picked}`), 'bad');
  }

  async function send(dryRun: boolean, choice: ColumnChoice = {}): Promise<void> {
    guard();
    setSent(body);
    const outcome = await importing.run({ query: { domainId, dryRun, ...choice }, body });
    if (outcome.ok) setAnswer({ stage: dryRun ? 'preview' : 'report', result: outcome.data, choice });
  }

  const refusal = importing.error && sent === body && (
    <ImportRefusal failure={importing.error} onChoose={(choice) => void send(true, choice)} />
  );
  if (answer) {
    const { stage, result, choice } = answer;
    const { added: count, importId } = result;
    const footers = {
      preview: (
        <>
          {count > 0 && (
            <Button
              label={t('blockImport.confirm', { count })}
              disabled={isGuarding}
              loading={importing.isPending}
              onPress={() => void send(false, choice)}
            />
          )}
          <Button
            variant="secondary"
            label={t('blockImport.changeList')}
            disabled={importing.isPending}
            onPress={() => setAnswer(undefined)}
          />
        </>
      ),
      report: (
        <>
          <Button label={t('common.done')} disabled={isGuarding} onPress={leave} />
          {importId !== null && (
            <Button
              variant="secondary"
              label={t('blockImport.undo.label')}
              loading={undo.isPending}
              onPress={() => void undo.run({ domainId, importId })}
            />
          )}
        </>
      ),
    };
    return (
      <Screen
        key={stage}
        {...frame}
        footer={
          <>
            {refusal}
            {footers[stage]}
          </>
        }
      >
        <ImportReport stage={stage} result={result} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <Button
          label={t('blockImport.check')}
          disabled={!file && pasted.trim() === ''}
          loading={importing.isPending}
          onPress={() => void send(true)}
        />
      }
    >
      {refusal}
      <Text color="secondary">{t('blockImport.intro')}</Text>
      {file ? (
        <ListRow
          icon="file-spreadsheet"
          title={file.name}
          accessory={
            <IconButton bare icon="x" label={t('blockImport.removeFile')} onPress={() => setFile(undefined)} />
          }
        />
      ) : (
        <TextField
          multiline
          label={t('blockImport.paste')}
          placeholder={EXAMPLE}
          value={pasted}
          onChangeText={setPasted}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Button variant="secondary" icon="upload" label={t('blockImport.pick')} onPress={pick} />
    </Screen>
  );
}
