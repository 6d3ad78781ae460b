import type { AllowlistEntry } from '@clickweir/contract';
import { networkHolds } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useAllow } from './useAllow';

/** One tap to allow the address that the user is at, so that trying their own ads never blocks them. */
export function AllowMyAddress({ domainId, entries }: { domainId: string; entries: AllowlistEntry[] }): ReactNode {
  const { t, errorText } = useTranslation();
  const { data: mine, error } = useQuery('getMyAddress', {});
  const create = useAllow();
  const isAllowed = mine && entries.some(({ kind, value }) => kind !== 'device' && networkHolds(value, mine.value));

  function allow(): void {
    if (mine) void create.run({ domainId, ...mine, note: t('allowlist.myAddress') });
  }

  return (
    <RowGroup>
      {isAllowed ? (
        <SettingsRow icon="circle-check" tone="good" label={t('allowlist.mineIsAllowed')} hint={mine.value} />
      ) : (
        <SettingsRow
          icon="locate-fixed"
          label={t('allowlist.addMine')}
          hint={error ? errorText(error) : (mine?.value ?? t('common.loading'))}
          control={<Icon name="plus" color="accent" />}
          disabled={!mine}
          loading={create.isPending}
          onPress={allow}
        />
      )}
    </RowGroup>
  );
}
