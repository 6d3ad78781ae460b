import type { Placement, RouteResponse } from '@clickweir/contract';
import map from 'lodash/map';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/components/ui/OverlayProvider';
import type { Selection } from '@/hooks/useSelection';
import { useTranslation } from '@/hooks/useTranslation';
import type { Exclusions } from './useExclusions';

interface ExcludeButtonsProps extends Pick<RouteResponse<'listPlacements'>, 'openSuspects' | 'unconfirmedSuspects'> {
  selection: Selection<Placement>;
  exclusions: Exclusions;
}

/** The foot of the list: it excludes the selected placements or all suspects, and undoes the last exclusion. */
export function ExcludeButtons({
  openSuspects,
  unconfirmedSuspects,
  selection,
  exclusions,
}: ExcludeButtonsProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { exclude, undo, latest, isPending } = exclusions;
  const count = selection.chosen.length;

  async function excludeChosen(): Promise<void> {
    if (await exclude(map(selection.chosen, 'value'))) selection.end();
  }

  async function excludeSuspects(): Promise<void> {
    const question = {
      title: t('placements.unconfirmed.title'),
      message: t('placements.unconfirmed.message', { count: unconfirmedSuspects }),
      confirmLabel: t('placements.exclude'),
      destructive: true,
    };
    if (unconfirmedSuspects === 0 || (await confirm(question))) await exclude(openSuspects);
  }

  const look = { variant: 'danger', icon: 'ban', loading: isPending } as const;
  if (selection.isOn) {
    return (
      <>
        <Button
          {...look}
          label={count > 0 ? t('placements.excludeChosen', { count }) : t('placements.exclude')}
          disabled={count === 0}
          onPress={() => void excludeChosen()}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={selection.end} />
      </>
    );
  }
  return (
    <>
      {latest.length > 0 && (
        <Notice
          message={t('placements.asked', { count: latest.length })}
          action={{ label: t('placements.undo'), onPress: () => void undo(latest) }}
        />
      )}
      {openSuspects.length > 0 && (
        <Button
          {...look}
          label={t('placements.excludeSuspects', { count: openSuspects.length })}
          onPress={() => void excludeSuspects()}
        />
      )}
    </>
  );
}
