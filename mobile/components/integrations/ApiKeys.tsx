import type { ApiKey } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { rolePill } from '@/components/team/team-words';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useDomainNames } from './useDomainNames';

function ApiKeyRow({ id, name, role, domainIds, tokenEnd, lastUsedAt }: ApiKey): ReactNode {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const confirm = useConfirm();
  const nameDomains = useDomainNames();
  const { run, isPending } = useAnnouncedMutation('deleteApiKey');

  async function revoke(): Promise<void> {
    const isSure = await confirm({
      title: t('apiKeys.revoke.title'),
      message: t('apiKeys.revoke.message', { name }),
      confirmLabel: t('apiKeys.revoke.confirm'),
      destructive: true,
    });
    if (isSure) await run({ params: { id } }, t('apiKeys.revoke.done'));
  }

  const lastUse = lastUsedAt ? t('apiKeys.lastUsed', { when: relative(lastUsedAt) }) : t('apiKeys.neverUsed');
  const label = t('apiKeys.revoke.named', { name });
  return (
    <ListRow
      icon="key-round"
      title={name}
      subtitle={nameDomains(domainIds)}
      pills={[rolePill(role, t)]}
      accessory={<IconButton bare icon="trash" label={label} disabled={isPending} onPress={() => void revoke()} />}
    >
      <Text variant="caption" color="faint">
        {joinFacts(`…${tokenEnd}`, lastUse)}
      </Text>
    </ListRow>
  );
}

export function ApiKeys(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('listApiKeys', { query: {} });
  return (
    <Section title={t('apiKeys.title')}>
      <Text variant="small">{t('apiKeys.footer')}</Text>
      <QueryView query={query}>{({ items }) => items.map((key) => <ApiKeyRow key={key.id} {...key} />)}</QueryView>
      <Button
        variant="secondary"
        icon="plus"
        label={t('apiKeys.add')}
        onPress={() => router.push('/integrations/key')}
      />
    </Section>
  );
}
