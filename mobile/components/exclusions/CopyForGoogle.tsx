import type { PasteListName } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import type { Stage } from '@/components/connect/connection-look';
import { useGoogleStage } from '@/components/connect/useGoogleStage';
import { QueryView } from '@/components/layout/QueryView';
import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { EXCLUSION_SLOTS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useCopy } from '@/hooks/useCopy';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** The list is fetched before Copy can be tapped, because Safari refuses a clipboard write that follows a wait. */
function CopySheet({ list, onClose }: { list: PasteListName; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const query = useQuery('getPasteList', { query: { domainId: useActiveDomain().id, list } });
  // A list from before the sheet opened may hold an address that has been allowed since.
  const [openedAt] = useState(Date.now);
  const data = (query.asOf ?? 0) >= openedAt ? query.data : undefined;
  const lines = data?.lines ?? [];
  const text = lines.join('\n');

  async function copyAndClose(): Promise<void> {
    if (await copy(text, t('paste.copied'))) onClose();
  }

  const button = <Button icon="copy" label={t(`paste.${list}.copy`, { count: lines.length })} onPress={copyAndClose} />;
  return (
    <Sheet visible title={t('paste.title')} footer={lines.length > 0 && button} onClose={onClose}>
      <QueryView query={{ ...query, data }} skeleton={<SkeletonRows count={3} />}>
        {({ leftOut }) =>
          lines.length === 0 ? (
            <Notice message={t(`paste.${list}.empty`)} />
          ) : (
            <>
              <Text>{t(`paste.${list}.where`)}</Text>
              {leftOut > 0 && (
                <Notice tone="waiting" message={t('paste.leftOut', { count: leftOut, limit: EXCLUSION_SLOTS.limit })} />
              )}
              <Text variant="small">{t(`paste.${list}.after`)}</Text>
              <Code>{text}</Code>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const NOT_SENDING: (Stage | undefined)[] = ['none', 'unfinished', 'expired', 'error'];

/** The way to get a list into Google Ads by hand. It shows only while no connection sends that list. */
export function CopyForGoogle({ list, children }: { list: PasteListName; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!NOT_SENDING.includes(useGoogleStage())) return null;
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="copy"
          label={t('paste.title')}
          hint={t(`paste.${list}.hint`)}
          onPress={() => setIsOpen(true)}
        />
        {children}
      </RowGroup>
      {isOpen && <CopySheet list={list} onClose={() => setIsOpen(false)} />}
    </>
  );
}
