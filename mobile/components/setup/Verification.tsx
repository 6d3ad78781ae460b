import type { Domain } from '@clickweir/contract';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { palette } from '@/constants/colors';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { siteUrl } from '@/i18n/hostname';
import { readsOutdated } from '@/store/reads/slice';

const POLL_EVERY_MS = 2000;

/** Polls for a domain's first hit, and says when it has come. */
export function Verification({ domain: { id, hostname, verified } }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const poll = useQuery('verifyDomain', verified ? null : { params: { id } }, { everyMs: POLL_EVERY_MS });
  const hasArrived = poll.data?.verified;

  useEffect(() => {
    if (hasArrived) dispatch(readsOutdated());
  }, [dispatch, hasArrived]);

  if (verified)
    return <Notice tone="good" title={t('setup.verify.done', { hostname })} message={t('setup.verify.doneHint')} />;
  return (
    <Card>
      <Inline gap="md" role="status">
        <ActivityIndicator aria-hidden color={palette.link} />
        <Text variant="strong">{t('setup.verify.waiting')}</Text>
      </Inline>
      <Text color="secondary">{t('setup.verify.hint', { hostname })}</Text>
      <Button
        compact
        variant="secondary"
        icon="external-link"
        label={t('setup.verify.openSite')}
        onPress={() => Linking.openURL(siteUrl(hostname))}
      />
    </Card>
  );
}
