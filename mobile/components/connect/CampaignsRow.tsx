import type { AdConnection, Choice } from '@clickweir/contract';
import { chosenCampaignIds } from '@clickweir/contract/light';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

const ALL = 'all';

/** Which of the account's campaigns count for this domain, and how fresh their figures are. */
export function CampaignsRow({ connection: { id, domainId, lastSyncAt } }: { connection: AdConnection }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const mayChoose = useMay('chooseCampaigns', domainId);
  const { data } = useQuery('getCampaignChoice', mayChoose && lastSyncAt ? { params: { id } } : null);
  const { run, isPending } = useAnnouncedMutation('chooseCampaigns');
  const [draft, setDraft] = useState<{ campaignIds: Choice; previousCampaignIds: Choice } | null>(null);

  const { campaigns = [], allCampaigns = true } = data ?? {};
  const saved = chosenCampaignIds({ campaigns, allCampaigns });
  const chosen = saved
    ? t('connect.campaigns.some', { chosen: saved.length, total: campaigns.length })
    : t('connect.campaigns.all');
  const options = [
    { value: ALL, label: t('connect.campaigns.every') },
    ...campaigns.map(({ externalId, name }) => ({ value: externalId, label: name })),
  ];

  const open = (): void => setDraft({ campaignIds: saved, previousCampaignIds: saved });

  function pick(value: string): void {
    const some = value === ALL ? [] : xor(draft?.campaignIds, [value]);
    setDraft(draft && { ...draft, campaignIds: some.length > 0 ? some : null });
  }

  async function save(): Promise<void> {
    setDraft(null);
    if (!draft || xor(draft.campaignIds ?? [ALL], draft.previousCampaignIds ?? [ALL]).length === 0) return;
    await run({ params: { id }, body: draft }, t('connect.campaigns.saved'));
  }

  return (
    <>
      <SettingsRow
        icon="megaphone"
        label={t('connect.campaigns.label')}
        value={mayChoose ? chosen : undefined}
        hint={
          lastSyncAt
            ? t('connect.campaigns.updated', { when: format.relative(lastSyncAt) })
            : t('connect.campaigns.fetching')
        }
        loading={isPending}
        onPress={campaigns.length > 0 ? open : undefined}
      />
      {draft && (
        <PickerSheet
          multiple
          title={t('connect.campaigns.title')}
          options={options}
          chosen={draft.campaignIds ?? [ALL]}
          onPick={pick}
          onDone={save}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
