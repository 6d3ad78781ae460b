import type { ConversionAction } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { QueryView } from '@/components/layout/QueryView';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { RETRACTION_DAYS } from '@/generated/constants';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { AdjustmentFileRow } from './AdjustmentFileRow';

/** Each reading of the actions costs some of Google's quota. */
const SELDOM = { everyMs: 10 * 60 * 1000 };

/** The switch that retracts fakes in Google Ads, the action that they are retracted from, and the file in its place. */
export function RetractionGroup({ domainId }: { domainId: string }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const setting = useQuery('getRetractionSetting', { query: { domainId } });
  const mayChange = useMay('updateRetractionSetting', domainId);
  const listed = useQuery(
    'listConversionActions',
    mayChange && setting.data?.connected ? { query: { domainId } } : null,
    SELDOM,
  );
  const { run, isPending } = useAnnouncedMutation('updateRetractionSetting');
  const [isPicking, setPicking] = useState(false);
  const actions = listed.data?.items ?? [];

  async function switchOn(action: ConversionAction | undefined): Promise<void> {
    setPicking(!action);
    if (!action) return;
    const isSure = await confirm({
      title: t('conversions.retract.confirm.title'),
      message: t('conversions.retract.confirm.message', { action: action.name, days: RETRACTION_DAYS }),
      confirmLabel: t('conversions.retract.confirm.label'),
    });
    if (isSure) await run({ body: { domainId, enabled: true, actionId: action.id } });
  }

  function flip(enabled: boolean): void {
    if (enabled) void switchOn(actions.length === 1 ? actions[0] : undefined);
    else void run({ body: { domainId, enabled } });
  }

  function obstacle(): string | undefined {
    if (!setting.data?.connected) return t('conversions.retract.notConnected');
    if (listed.error) return errorText(listed.error);
    return listed.data && actions.length === 0 ? t('conversions.retract.noActions') : undefined;
  }

  return (
    <QueryView query={setting} skeleton={<SkeletonCards />}>
      {({ enabled, action }) => (
        <>
          <RowGroup title={t('conversions.retract.title')} footer={obstacle()}>
            <SwitchRow
              icon="send"
              label={t('conversions.retract.label')}
              hint={t('conversions.retract.hint')}
              value={enabled}
              disabled={isPending || (!enabled && actions.length === 0)}
              onChange={mayChange ? flip : undefined}
            />
            {enabled && (
              <SettingsRow
                icon="tag"
                label={t('conversions.retract.action')}
                hint={action?.name}
                disabled={actions.length === 0}
                onPress={mayChange ? () => setPicking(true) : undefined}
              />
            )}
            <AdjustmentFileRow domainId={domainId} />
          </RowGroup>
          {isPicking && (
            <PickerSheet
              title={t('conversions.retract.action')}
              options={actions.map(({ id, name }) => ({ value: id, label: name }))}
              chosen={action ? [action.id] : []}
              onPick={(value) => void switchOn(actions.find(({ id }) => id === value))}
              onClose={() => setPicking(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
