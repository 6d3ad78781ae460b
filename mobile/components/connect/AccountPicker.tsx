import type { AdConnection, OfferedAccount } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { PagedList } from '@/components/layout/PagedList';
import { wordHostnames } from '@/components/team/team-words';
import { Icon } from '@/components/ui/Icon';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { NoMatch } from '@/components/ui/NoMatch';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { useMutation } from '@/hooks/useMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearch } from '@/hooks/useSearch';
import { useTranslation } from '@/hooks/useTranslation';
import { accountNumber } from './connection-look';
import { NoAccounts } from './NoAccounts';

/** The ad accounts that a connection reaches. Those that cannot be used come last, each with its reason. */
export function AccountPicker({ connection, onDone }: { connection: AdConnection; onDone: () => void }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const search = useSearch();
  const params = { id: connection.id };
  // A listing spends the platform's quota, so it does not refresh by itself.
  const query = usePagedQuery(
    'listAdAccounts',
    { params, query: { q: search.q } },
    { everyMs: null, keepPrevious: true },
  );
  const choice = useMutation('chooseAdAccount');
  const [triedId, setTriedId] = useState<string>();

  async function choose({ externalAccountId, name }: OfferedAccount): Promise<void> {
    const isSwitch = connection.externalAccountId !== null && connection.externalAccountId !== externalAccountId;
    const question = {
      title: t('connect.picker.switchTitle', { name }),
      message: t('connect.picker.switchMessage', { name: connection.accountName ?? '' }),
      confirmLabel: t('connect.picker.switch'),
    };
    if (choice.isPending || (isSwitch && !(await confirm(question)))) return;
    setTriedId(externalAccountId);
    if (!(await choice.run({ params, body: { externalAccountId } })).ok) return;
    toast(t('connect.picker.chosen', { name }));
    onDone();
  }

  function row(account: OfferedAccount): ReactNode {
    const { externalAccountId: id, name, currency, managerName, state, linked, linkedDomains } = account;
    const isUsable = state === 'active' || state === 'test';
    const number = accountNumber(connection.platform, id);
    const tick = id === connection.externalAccountId && <Icon name="check" color="accent" />;
    return (
      <ListRow
        icon={isUsable ? 'building' : 'ban'}
        tone={isUsable ? 'accent' : 'neutral'}
        title={name}
        subtitle={joinFacts(
          number !== name && number,
          currency,
          managerName && t('connect.picker.via', { name: managerName }),
        )}
        accessory={id === triedId && choice.isPending ? <ActivityIndicator aria-hidden color={palette.link} /> : tick}
        onPress={isUsable ? () => choose(account) : undefined}
      >
        {linked && (
          <Text variant="small" color="info">
            {linkedDomains.length > 0
              ? t('connect.picker.linkedTo', { domains: wordHostnames(linkedDomains, t) })
              : t('connect.picker.linked')}
          </Text>
        )}
        {state !== 'active' && (
          <Text variant="small" color="waiting">
            {t(`connect.picker.state.${state}`)}
          </Text>
        )}
        {id === triedId && choice.error && (
          <Text variant="small" color="bad" role="alert">
            {errorText(choice.error)}
          </Text>
        )}
      </ListRow>
    );
  }

  const fault = query.error?.problem?.fault;
  if (fault || query.error?.code === 'connection_expired')
    return <NoAccounts connection={connection} onLeave={onDone} cause={fault ?? 'expired'} />;
  const unavailable = query.hasMore ? [] : (query.data?.unavailable ?? []);
  return (
    <PagedList
      query={{ ...query, items: [...query.items, ...unavailable] }}
      keyOf={({ externalAccountId }) => externalAccountId}
      renderItem={row}
      header={<SearchField label={t('connect.picker.search')} {...search.field} />}
      empty={search.q ? <NoMatch /> : <NoAccounts connection={connection} onLeave={onDone} cause="not_ads_user" />}
    />
  );
}
