import type { AdConnection } from '@clickweir/contract';
import without from 'lodash/without';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { PickerSheet } from '@/components/forms/PickerSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

const ALL = 'all';

/** Which of the account's campaigns count for this domain, and how fresh their figures are. */
export function CampaignsRow({ connection: { id, lastSyncAt } }: { connection: AdConnection }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useQuery('getCampaignChoice', lastSyncAt ? { params: { id } } : null);
  const { run, isPending } = useAnnouncedMutation('chooseCampaigns');
  const [draft, setDraft] = useState<string[] | null>(null);

  const { campaigns = [], allCampaigns = true } = data ?? {};
  const saved = allCampaigns ? [ALL] : campaigns.filter(({ chosen }) => chosen).map(({ externalId }) => externalId);
  const options = [
    { value: ALL, label: t('connect.campaigns.every') },
    ...campaigns.map(({ externalId, name }) => ({ value: externalId, label: name })),
  ];

  function pick(value: string): void {
    const some = value === ALL ? [] : xor(without(draft, ALL), [value]);
    setDraft(some.length > 0 ? some : [ALL]);
  }

  async function save(): Promise<void> {
    setDraft(null);
    if (xor(draft, saved).length === 0) return;
    await run(
      { params: { id }, body: { campaignIds: draft?.includes(ALL) ? null : draft } },
      t('connect.campaigns.saved'),
    );
  }

  return (
    <>
      <SettingsRow
        icon="megaphone"
        label={t('connect.campaigns.label')}
        value={
          allCampaigns
            ? t('connect.campaigns.all')
            : t('connect.campaigns.some', { chosen: saved.length, total: campaigns.length })
        }
        hint={
          lastSyncAt
            ? t('connect.campaigns.updated', { when: format.relative(lastSyncAt) })
            : t('connect.campaigns.fetching')
        }
        loading={isPending}
        onPress={campaigns.length > 0 ? () => setDraft(saved) : undefined}
      />
      {draft && (
        <PickerSheet
          multiple
          title={t('connect.campaigns.title')}
          options={options}
          chosen={draft}
          onPick={pick}
          onDone={save}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
