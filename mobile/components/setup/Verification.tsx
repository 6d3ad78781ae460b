import type { Domain } from '@clickweir/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { QueryView } from '@/components/layout/QueryView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { readsOutdated } from '@/store/reads/slice';
import { Arrivals } from './Arrivals';
import { OpenSiteButton } from './OpenSiteButton';
import { useTrackerStatus } from './useTrackerStatus';

const POLL_EVERY_MS = { untilVerified: 2000, afterwards: 5000 };

function Waiting({ hostname }: { hostname: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline gap="md" role="status">
        <ActivityIndicator aria-hidden color={palette.link} />
        <Text variant="strong">{t('setup.verify.waiting')}</Text>
      </Inline>
      <Text color="secondary">{t('setup.verify.hint', { hostname })}</Text>
      <OpenSiteButton hostname={hostname} />
    </Card>
  );
}

/** Polls for a domain's first hit and for what follows it, and says what has come. */
export function Verification({ domain }: { domain: Domain }): ReactNode {
  const { id, hostname, verified } = domain;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const input = { params: { id } };
  const polling = { everyMs: verified ? POLL_EVERY_MS.afterwards : POLL_EVERY_MS.untilVerified };
  const mayVerify = useMay('verifyDomain', id);
  const verification = useQuery('verifyDomain', mayVerify && !verified ? input : null, polling);
  const installation = useQuery('getInstallation', input, polling);
  const isNewlyVerified = !verified && Boolean(verification.data?.verified || installation.data?.visit);
  const status = useTrackerStatus(domain).data;

  useEffect(() => {
    if (isNewlyVerified) dispatch(readsOutdated());
  }, [dispatch, isNewlyVerified]);

  return (
    <>
      {!verified && <Waiting hostname={hostname} />}
      {status?.isQuiet === false && <Notice tone="good" message={t('setup.verify.done', { hostname })} />}
      <QueryView query={installation}>{(data) => <Arrivals installation={data} />}</QueryView>
    </>
  );
}

/** The same behind a Verify button, for as long as the domain is not verified. */
export function VerificationOnRequest({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested || domain.verified) return <Verification domain={domain} />;
  return <Button label={t('setup.verify.start')} onPress={() => setIsRequested(true)} />;
}
