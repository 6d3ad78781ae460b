import type { Domain } from '@clickweir/contract';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { readsOutdated } from '@/store/reads/slice';
import { OpenSiteButton } from './OpenSiteButton';
import { useTrackerStatus } from './useTrackerStatus';

const POLL_EVERY_MS = 2000;

/** Polls for a domain's first hit, and says when it has come. */
export function Verification({ domain }: { domain: Domain }): ReactNode {
  const { id, hostname, verified } = domain;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const poll = useQuery('verifyDomain', verified ? null : { params: { id } }, { everyMs: POLL_EVERY_MS });
  const hasArrived = poll.data?.verified;
  const status = useTrackerStatus(domain).data;

  useEffect(() => {
    if (hasArrived) dispatch(readsOutdated());
  }, [dispatch, hasArrived]);

  if (verified) {
    const title = t('setup.verify.done', { hostname });
    return status?.isQuiet === false && <Notice tone="good" title={title} message={status.lastVisit} />;
  }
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
