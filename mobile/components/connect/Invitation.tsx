import type { Platform } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBubble } from '@/components/ui/IconBubble';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import type { Consent } from './useConsent';

interface InvitationProps {
  platform: Platform;
  isSetUp: boolean;
  consent: Consent;
  /** A button for each consent that the user has given already. */
  grantButtons: ReactNode[];
}

/** What connecting a platform brings, and the button that starts it. */
export function Invitation({ platform, isSetUp, consent, grantButtons }: InvitationProps): ReactNode {
  const { t } = useTranslation();
  const named = { platform: t(`ads.${platform}`) };
  const hasGrants = grantButtons.length > 0;
  return (
    <Card>
      <RowContent leading={<IconBubble icon="plug" />}>
        <Text color="secondary">{t(`connect.${platform}.pitch`)}</Text>
      </RowContent>
      {isSetUp ? (
        <May route="startGoogleConnection" otherwise={<AskOwner />}>
          {grantButtons}
          <Button
            variant={hasGrants ? 'secondary' : 'primary'}
            label={hasGrants ? t('connect.grant.another') : t('ads.connect', named)}
            loading={consent.isPending}
            onPress={consent.ask}
          />
          <Text variant="small">{t(`connect.${platform}.signIn`)}</Text>
        </May>
      ) : (
        <Notice message={t('connect.notSetUp', named)} />
      )}
    </Card>
  );
}
