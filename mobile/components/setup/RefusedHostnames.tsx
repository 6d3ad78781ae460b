import type { Domain, Installation } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { readableHostname } from '@/i18n/hostname';
import { changeOfHostnames } from './hostname-change';

const SHOWN_AT_FIRST = 3;

function DismissButton({ id, hostnames, label }: { id: string; hostnames: string[]; label: string }): ReactNode {
  const { run, isPending } = useAnnouncedMutation('dismissHostnames');
  const dismiss = (): Promise<boolean> => run({ params: { id }, body: { hostnames } });
  return (
    <May route="dismissHostnames" domainId={id}>
      <Button compact variant="secondary" label={label} loading={isPending} onPress={dismiss} />
    </May>
  );
}

function Refusal({ domain, ...refused }: Installation['refusedHostnames'][number] & { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { run, isPending } = useAnnouncedMutation('updateDomain');
  // A stranger chose this name, and in its own letters it could pass for the user's.
  const readable = readableHostname(refused.hostname);
  const hostname = readable === refused.hostname ? readable : `${readable} (${refused.hostname})`;
  const add = (): Promise<boolean> =>
    run(
      changeOfHostnames(domain, [...domain.otherHostnames, refused.hostname]),
      t('install.hostnames.added', { hostname }),
    );
  const askOwner = <Text variant="small">{t('access.ask', { owner: domain.ownerEmail })}</Text>;
  return (
    <Card role="group" aria-label={hostname}>
      <Notice
        tone="waiting"
        title={t('install.refused.title', { hostname })}
        message={t('install.refused.message', { count: refused.hits, time: dateTime(refused.lastAt) })}
      />
      <May route="updateDomain" domainId={domain.id} otherwise={askOwner}>
        <Button compact icon="plus" label={t('install.refused.add')} loading={isPending} onPress={add} />
      </May>
      <DismissButton id={domain.id} hostnames={[refused.hostname]} label={t('install.refused.dismiss')} />
    </Card>
  );
}

/** The hostnames whose hits were refused, each to be added or dismissed. */
export function RefusedHostnames({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const all = useQuery('getInstallation', { params: { id: domain.id } }).data?.refusedHostnames ?? [];
  const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
  const count = all.length;
  return (
    <>
      {shown.map((refused) => (
        <Refusal key={refused.hostname} domain={domain} {...refused} />
      ))}
      {shown.length < count && (
        <Button variant="plain" label={t('install.refused.showAll', { count })} onPress={() => setShowsAll(true)} />
      )}
      {shown.length > SHOWN_AT_FIRST && (
        <DismissButton
          id={domain.id}
          hostnames={all.map(({ hostname }) => hostname)}
          label={t('install.refused.dismissAll', { count })}
        />
      )}
    </>
  );
}
