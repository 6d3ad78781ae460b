import type { ActivityEntry } from '@clickweir/contract';
import { parseBlockValue } from '@clickweir/contract/light';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { wordAction, wordActor, wordDetail, wordValues } from './activity-words';

/** One change with its values in full, and the way to its address's present state. */
export function ActivitySheet({ entry, onClose }: { entry: ActivityEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const values = wordValues(entry, t, format);
  const target = parseBlockValue('ip', entry.target ?? '');

  function check(address: string): void {
    onClose();
    router.push({ pathname: '/check', params: { address } });
  }

  const footer = 'value' in target && (
    <Button variant="secondary" icon="search" label={t('activity.check')} onPress={() => check(target.value)} />
  );
  return (
    <Sheet visible title={wordAction(entry, t)} footer={footer} onClose={onClose}>
      <Facts
        facts={[
          [t('activity.who'), wordActor(entry, t)],
          [t('activity.when'), format.dateTime(entry.at)],
          [t('activity.what'), !values && wordDetail(entry, t, format)],
          [t('activity.before'), values?.before],
          [t('activity.after'), values?.after],
        ]}
      />
    </Sheet>
  );
}
