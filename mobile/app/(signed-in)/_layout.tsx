import { Stack } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { AppLock } from '@/components/frame/AppLock';
import { behindDomainGate } from '@/components/frame/DomainGate';
import { LostDomainExit } from '@/components/frame/LostDomainExit';
import { MailedAlert } from '@/components/frame/MailedAlert';
import { useStackOptions } from '@/components/frame/navigation';
import { PushTaps } from '@/components/frame/PushTaps';
import { RailFrame } from '@/components/frame/RailFrame';
import { Refusals } from '@/components/frame/Refusals';
import { SharedReads } from '@/components/frame/SharedReads';
import { useToast } from '@/components/ui/OverlayProvider';
import { useOnPasswordChanged } from '@/hooks/useOnPasswordChanged';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store/hooks';

export default function SignedInLayout(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const userId = useAppSelector(({ session }) => session.user?.id);
  const options = useStackOptions();
  useOnPasswordChanged(() => toast(t('settings.account.passwordChanged')));
  if (!userId) return null;
  return (
    <Fragment key={userId}>
      <SharedReads />
      <RailFrame>
        <Stack screenOptions={options} screenLayout={behindDomainGate} />
      </RailFrame>
      <PushTaps />
      <MailedAlert />
      <LostDomainExit />
      <Refusals />
      <AppLock />
    </Fragment>
  );
}
