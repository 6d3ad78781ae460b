import { MAX_IMPORT_BYTES, type ImportResult } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { ImportRefusal } from '@/components/blocks/ImportRefusal';
import { ImportReport } from '@/components/blocks/ImportReport';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { pickFile, type PickedFile } from '@/services/pick-file';

const EXAMPLE = '203.0.113.9\n198.51.100.0/24\n192.0.2.*';

export default function ImportBlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { id: domainId, hostname } = useActiveDomain();
  const importing = useMutation('importBlocks');
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState<PickedFile>();
  const [sent, setSent] = useState<string | ArrayBuffer>();
  const [result, setResult] = useState<ImportResult>();
  const body = file?.bytes ?? pasted;
  useLeaveGuard(pasted.trim() !== '' && !result);
  const frame = { narrow: true, title: t('blockImport.title'), subtitle: hostname, back: '/blocked' } as const;

  async function pick(): Promise<void> {
    const picked = await pickFile(MAX_IMPORT_BYTES);
    if (typeof picked === 'object') setFile(picked);
    else if (picked !== 'cancelled') toast(t(`blockImport.${picked}`), 'bad');
  }

  async function send(column?: number): Promise<void> {
    setSent(body);
    const outcome = await importing.run({ query: { domainId, column }, body });
    if (outcome.ok) setResult(outcome.data);
  }

  if (result) {
    return (
      <Screen {...frame} footer={<Button label={t('common.done')} onPress={() => goBack('/blocked')} />}>
        <ImportReport {...result} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <Button
          label={t('blockImport.submit')}
          disabled={!file && pasted.trim() === ''}
          loading={importing.isPending}
          onPress={send}
        />
      }
    >
      {importing.error && sent === body && <ImportRefusal failure={importing.error} onChooseColumn={send} />}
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
