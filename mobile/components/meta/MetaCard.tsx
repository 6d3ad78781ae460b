import type { MetaPage } from '@clickweir/contract';
import { planIncludes } from '@clickweir/contract/light';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CardHeading } from '@/components/connect/CardHeading';
import { DisconnectRow } from '@/components/connect/DisconnectRow';
import { PlatformCard } from '@/components/connect/PlatformCard';
import { useMetaLockWords } from '@/components/layout/MetaLocked';
import { Column } from '@/components/ui/Column';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { DeclinedPermissions } from './DeclinedPermissions';
import { HeldDisconnection } from './HeldDisconnection';
import { PageTrouble } from './PageTrouble';
import { PixelRow } from './PixelRow';
import { ProtectionRow } from './ProtectionRow';
import { UrlTagsRow } from './UrlTagsRow';
import { useMetaStatus } from './useMetaStatus';

interface MetaCardProps {
  domainId: string;
}

function PagesRow({ pages }: { pages: MetaPage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon="inbox"
      tone={pages.length > 0 ? 'accent' : 'waiting'}
      label={t('meta.pages.title')}
      hint={pages.map(({ name }) => name).join(', ') || t('meta.pages.notChosen')}
      onPress={() => router.push('/meta/pages')}
    />
  );
}

function OpenCard({ domainId }: MetaCardProps): ReactNode {
  const { data } = useMetaStatus();
  return (
    <PlatformCard
      platform="meta"
      domainId={domainId}
      disconnecting={(connection, underWay) => (
        <HeldDisconnection connection={connection}>{underWay}</HeldDisconnection>
      )}
      notices={({ declinedPermissions }) => (
        <>
          <DeclinedPermissions declined={declinedPermissions} />
          <PageTrouble pages={data?.pages} />
        </>
      )}
    >
      {({ externalAccountId }) => [
        data && <PagesRow key="pages" pages={data.pages} />,
        data && !!externalAccountId && <PixelRow key="pixel" protection={data.protection} />,
        data && !!externalAccountId && <ProtectionRow key="protection" protection={data.protection} />,
        <UrlTagsRow key="tags" />,
      ]}
    </PlatformCard>
  );
}

/** A connection that is left from before a downgrade can still be ended. */
function LockedCard({ domainId }: MetaCardProps): ReactNode {
  const { t } = useTranslation();
  const mayDisconnect = useMay('disconnect', domainId);
  const { title, message } = useMetaLockWords();
  const left = useQuery('listConnections', { query: { domainId } }).data?.items.find(
    (item) => item.platform === 'meta',
  );
  return (
    <Column role="region" aria-label={t('ads.meta')}>
      <CardHeading platform="meta" />
      <RowGroup>
        <SettingsRow icon="lock" tone="manual" label={title} hint={message} />
        {mayDisconnect && left && !left.disconnecting && <DisconnectRow connection={left} />}
      </RowGroup>
    </Column>
  );
}

/** The domain's Meta connection with its Pages, pixel and protection, or the lock below the Enterprise plan. */
export function MetaCard(props: MetaCardProps): ReactNode {
  return planIncludes(useActiveDomain().plan, 'meta') ? <OpenCard {...props} /> : <LockedCard {...props} />;
}
