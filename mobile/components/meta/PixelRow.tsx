import type { MetaProtection } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { joinFacts } from '@/components/ui/join-facts';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useMutation } from '@/hooks/useMutation';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

function PixelSheet({ chosenId, onClose }: { chosenId?: string; onClose: () => void }): ReactNode {
  const { t, errorText } = useTranslation();
  const format = useFormat();
  const domainId = useActiveDomain().id;
  // Each read is a call to Meta.
  const pixels = useQuery('listMetaPixels', { query: { domainId } }, { everyMs: null });
  const { run, isPending, error } = useMutation('updateMetaProtection');

  async function choose(pixelId: string): Promise<void> {
    if ((await run({ body: { domainId, pixelId } })).ok) onClose();
  }

  return (
    <Sheet visible title={t('meta.pixel.choose')} onClose={onClose}>
      {error && <Notice tone="bad" message={errorText(error)} />}
      <QueryView query={pixels} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice message={t('meta.pixel.none')} action={{ label: t('common.retry'), onPress: pixels.refresh }} />
          ) : (
            <RowGroup footer={t('meta.pixel.explanation')}>
              {items.map(({ id, name, lastFiredAt }) => (
                <SettingsRow
                  key={id}
                  label={name}
                  hint={joinFacts(id, lastFiredAt && t('meta.pixel.lastFired', { when: format.relative(lastFiredAt) }))}
                  selected={id === chosenId}
                  disabled={isPending}
                  onPress={() => choose(id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}

/** The pixel that fills the exclusion audience, and its picker. */
export function PixelRow({ protection: { pixel } }: { protection: MetaProtection }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const mayChoose = useMay('updateMetaProtection');
  return (
    <>
      <SettingsRow
        icon="code"
        label={t('meta.pixel.title')}
        hint={pixel?.name ?? t('meta.pixel.notChosen')}
        onPress={mayChoose ? () => setChoosing(true) : undefined}
      />
      {isChoosing && <PixelSheet chosenId={pixel?.id} onClose={() => setChoosing(false)} />}
    </>
  );
}
