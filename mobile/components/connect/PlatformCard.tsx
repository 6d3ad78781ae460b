import type { AdConnection, Platform, RouteResponse } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Loading, SkeletonCard } from '@/components/ui/Skeleton';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { AccountRow } from './AccountRow';
import { CampaignsRow } from './CampaignsRow';
import { CardHeading } from './CardHeading';
import { stageOf } from './connection-look';
import { ConnectionTrouble } from './ConnectionTrouble';
import { DisconnectRow } from './DisconnectRow';
import { GrantButton } from './GrantButton';
import { Invitation } from './Invitation';
import { useConsent } from './useConsent';

const WHILE_CHANGING_MS = 2000;

interface PlatformCardProps {
  platform: Platform;
  domainId: string;
  /** The platform's own notices, above the rows. */
  notices?: (connection: AdConnection) => ReactNode;
  /** Takes the place of the notice that a disconnection is under way, which it is given. */
  disconnecting?: (connection: AdConnection, underWay: ReactNode) => ReactNode;
  /** The platform's own rows. Several come as an array, so that each gets its dividing line. */
  children?: (connection: AdConnection) => ReactNode;
}

/** One platform's connection for a domain: connecting, choosing the account, mending and disconnecting. */
export function PlatformCard({ platform, domainId, notices, disconnecting, children }: PlatformCardProps): ReactNode {
  const { t } = useTranslation();
  const consent = useConsent(platform, domainId);
  const [mayConnect, mayDisconnect] = [useMay('startGoogleConnection', domainId), useMay('disconnect', domainId)];
  const input = { query: { domainId } };
  const query = useQuery('listConnections', input);
  const connection = query.data?.items.find((item) => item.platform === platform);
  const stage = stageOf(connection);
  const isChanging = stage === 'disconnecting' || (stage === 'connected' && !connection?.lastSyncAt);
  useQuery('listConnections', isChanging ? input : null, { everyMs: WHILE_CHANGING_MS });

  function content({ platformsSetUp, grants }: RouteResponse<'listConnections'>): ReactNode {
    const grantButtons = grants
      .filter((grant) => grant.platform === platform)
      .map((grant) => (
        <GrantButton key={grant.id} grant={grant} domainId={domainId} variant={connection && 'secondary'} />
      ));
    if (!connection)
      return (
        <Invitation
          platform={platform}
          isSetUp={platformsSetUp.includes(platform)}
          consent={consent}
          grantButtons={grantButtons}
        />
      );
    if (stage === 'disconnecting') {
      const underWay = <Notice icon="unplug" message={t('connect.disconnect.underWay')} />;
      return disconnecting?.(connection, underWay) ?? underWay;
    }
    const { yours, connectedBy: email } = connection;
    return (
      <>
        <ConnectionTrouble connection={connection} consent={consent} />
        {mayConnect && stage === 'expired' && grantButtons}
        {notices?.(connection)}
        <RowGroup footer={mayConnect && !yours && email ? t('connect.connectedBy', { email }) : undefined}>
          <AccountRow connection={connection} />
          {connection.externalAccountId !== null && <CampaignsRow connection={connection} />}
          {children?.(connection)}
          {mayConnect && stage !== 'expired' && stage !== 'expiring' && (
            <SettingsRow
              icon="key-round"
              label={t('connect.signInAgain')}
              hint={t('connect.signInAgainHint')}
              loading={consent.isPending}
              onPress={consent.ask}
            />
          )}
          {mayDisconnect && <DisconnectRow connection={connection} />}
        </RowGroup>
      </>
    );
  }

  return (
    <Column role="region" aria-label={t(`ads.${platform}`)}>
      <CardHeading platform={platform} stage={query.data && stage} />
      <QueryView
        query={query}
        skeleton={
          <Loading>
            <SkeletonCard />
          </Loading>
        }
      >
        {content}
      </QueryView>
    </Column>
  );
}
