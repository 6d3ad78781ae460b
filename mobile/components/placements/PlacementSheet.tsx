import type { Placement, PlacementExclusion } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AllDomainsRows } from '@/components/all-domains/AllDomainsRows';
import { MENDED_BY_CONNECTING, SYNC_TONES } from '@/components/blocks/block-look';
import { useGoogleStage } from '@/components/connect/useGoogleStage';
import { openLedger } from '@/components/ledger/address';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { joinFacts } from '@/components/ui/join-facts';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n';
import { usePlacementName, whySuspect } from './placement-words';
import type { Exclusions } from './useExclusions';

function explanationOf({ syncState, syncReason }: PlacementExclusion): TextKey {
  switch (syncReason) {
    case null:
      return `placements.stateMeans.${syncState}`;
    case 'not_connected':
    case 'value_refused':
    case 'no_slots':
      return `placements.syncReason.${syncReason}`;
    default:
      return `blocks.syncReason.${syncReason}.message`;
  }
}

interface PlacementSheetProps {
  placement: Placement;
  currency: string | null;
  exclusions: Exclusions;
  onClose: () => void;
}

/** One placement: its verdict, its figures, and how far its exclusion has got. */
export function PlacementSheet({ placement, currency, exclusions, onClose }: PlacementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { number, money } = useFormat();
  const nameOf = usePlacementName();
  const mayExclude = useMay('excludePlacements');
  const { value, kind, name, suspicion, exclusion, excluded, excludable } = placement;
  const stage = useGoogleStage();
  const whyUnconfirmed = stage === 'none' || stage === 'unfinished' ? 'notConnected' : 'unconfirmed';

  const closeAnd = (then: () => unknown) => (): void => {
    onClose();
    then();
  };
  const exclude = closeAnd(() => exclusions.exclude([value]));
  const footer = excluded ? (
    <Button
      variant="secondary"
      label={t('placements.undoExclusion')}
      onPress={closeAnd(() => exclusions.undo([value]))}
    />
  ) : (
    excludable && <Button variant="danger" icon="ban" label={t('placements.exclude')} onPress={exclude} />
  );
  return (
    <Sheet visible title={nameOf(placement)} footer={mayExclude && footer} onClose={onClose}>
      {kind && <Text variant="caption">{joinFacts(t(`placements.kinds.${kind}`), name && value)}</Text>}
      {exclusion && (
        <Notice
          tone={SYNC_TONES[exclusion.syncState]}
          title={joinFacts(
            t(`placements.state.${exclusion.syncState}`),
            exclusion.source === 'auto' && t('placements.automatic'),
          )}
          message={t(explanationOf(exclusion))}
        />
      )}
      {exclusion && MENDED_BY_CONNECTING.includes(exclusion.syncReason) && (
        <May route="startGoogleConnection" otherwise={<AskOwner />}>
          <Button label={t('settings.manage.accounts')} onPress={closeAnd(() => router.push('/connect'))} />
        </May>
      )}
      {mayExclude && exclusion?.syncState === 'failed' && (
        <Button variant="secondary" icon="refresh-cw" label={t('common.retry')} onPress={exclude} />
      )}
      {suspicion && (
        <>
          <Notice tone="waiting" title={t('placements.why.title')} message={whySuspect(suspicion, t)} />
          <Text variant="small">
            {t(`placements.report.${suspicion.confirmed ? 'confirmed' : whyUnconfirmed}`, {
              clicks: suspicion.clicks,
              reported: suspicion.reportedClicks,
            })}
          </Text>
        </>
      )}
      {placement.adClicks > 0 && (
        <Button
          variant="secondary"
          label={t('ledger.open')}
          onPress={closeAnd(() => openLedger({ platform: 'google', placement: value }))}
        />
      )}
      <Facts
        footer={t('placements.readersHint')}
        facts={[
          [t('metrics.adClicks'), number(placement.adClicks)],
          [t('metrics.fakeClicks'), number(placement.fakeClicks)],
          [t('placements.readers'), number(placement.readers)],
          [t('metrics.conversions'), number(placement.conversions)],
          [t('placements.reportedClicks'), number(placement.reportedClicks)],
          [t('metrics.costMicros'), money(placement.costMicros, currency)],
        ]}
      />
      {excludable && <AllDomainsRows list="placements" value={value} onDone={onClose} />}
    </Sheet>
  );
}
