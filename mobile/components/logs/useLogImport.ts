import type { LogImport } from '@clickweir/contract';
import { useEffect, useRef, useState } from 'react';
import { call, race } from 'typed-redux-saga';
import { MAX_LOG_BYTES } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';
import { chooseFile } from '@/services/pick-file';
import { useAppStore } from '@/store/hooks';
import { mutate } from '@/store/mutate';

type ImportState =
  | { stage: 'choosing'; refusal?: string }
  | { stage: 'sending'; fileName: string; share: number }
  | { stage: 'done'; fileName: string; result: LogImport };

interface LogImporter {
  state: ImportState;
  /** Asks for a file, and imports it. */
  start: () => Promise<void>;
  cancel: () => void;
}

export function useLogImport(domainId: string): LogImporter {
  const { t, errorText } = useTranslation();
  const store = useAppStore();
  const [state, setState] = useState<ImportState>({ stage: 'choosing' });
  const stopSending = useRef<() => void>(undefined);
  useEffect(() => () => stopSending.current?.(), []);

  function refuse(code: Failure['code']): void {
    setState({ stage: 'choosing', refusal: code === 'too_large' ? t('logs.import.tooLarge') : errorText({ code }) });
  }

  async function start(): Promise<void> {
    const file = await chooseFile(MAX_LOG_BYTES);
    if (file === 'cancelled') return;
    if (file === 'tooLarge') return refuse('too_large');
    if (file === 'unreadable') return setState({ stage: 'choosing', refusal: t('blockImport.unreadable') });

    const onProgress = (share: number): void => setState({ stage: 'sending', fileName: file.name, share });
    const cancelled = new Promise<void>((resolve) => (stopSending.current = resolve));
    onProgress(0);
    const { outcome } = await store.run(() =>
      race({
        outcome: call(() =>
          mutate({ name: 'importLog', input: { query: { domainId } } }, undefined, { file, onProgress }),
        ),
        cancelled: call(() => cancelled),
      }),
    );
    if (!outcome) setState({ stage: 'choosing' });
    else if (outcome.ok) setState({ stage: 'done', fileName: file.name, result: outcome.data });
    else refuse(outcome.error.code);
  }

  return { state, start, cancel: () => stopSending.current?.() };
}
