import type { Defaults, DefaultSettings } from '@clickweir/contract';
import filter from 'lodash/filter';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { DefaultEntries } from '@/components/all-domains/DefaultEntries';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { AutoBlockRow } from '@/components/settings/AutoBlockRow';
import { BlockLengthRow } from '@/components/settings/BlockLengthRow';
import { RuleFields } from '@/components/settings/RuleFields';
import { ThresholdSlider } from '@/components/settings/ThresholdSlider';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { ENTRY_LISTS } from '@/generated/constants';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function DefaultsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('getDefaults', {});
  const update = useAnnouncedMutation('updateDefaults');
  const [edits, setEdits] = useState<Partial<DefaultSettings>>({});
  const edit = (changed: Partial<DefaultSettings>): void => setEdits({ ...edits, ...changed });
  const hasChanges = !!query.data && !isEqual({ ...query.data, ...edits }, query.data);
  useLeaveGuard(hasChanges);

  async function save(): Promise<void> {
    if (await update.run({ body: edits }, t('common.saved'))) setEdits({});
  }

  const fields = ({ autoBlock, fraudThreshold, blockDays, rules, entries }: Defaults): ReactNode => (
    <>
      {ENTRY_LISTS.map((list) => (
        <DefaultEntries key={list} list={list} entries={filter(entries, { list })} />
      ))}
      <RowGroup title={t('settings.protection.title')}>
        <AutoBlockRow value={autoBlock} onChange={(value) => edit({ autoBlock: value })} />
        <ThresholdSlider value={fraudThreshold} onChange={(value) => edit({ fraudThreshold: value })} />
        <BlockLengthRow value={blockDays} onChange={(value) => edit({ blockDays: value })} />
      </RowGroup>
      <RuleFields rules={rules} onChange={(value) => edit({ rules: value })} />
    </>
  );

  return (
    <Screen
      narrow
      title={t('defaults.title')}
      back="/settings"
      footer={hasChanges && <Button label={t('common.save')} loading={update.isPending} onPress={save} />}
    >
      <Text color="secondary">{t('defaults.lead')}</Text>
      <QueryView query={query}>{(saved) => fields({ ...saved, ...edits })}</QueryView>
    </Screen>
  );
}
