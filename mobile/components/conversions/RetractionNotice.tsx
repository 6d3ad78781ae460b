import type { Conversion, RetractionState } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Tone } from '@/constants/colors';
import { RETRACTION_DAYS } from '@/generated/constants';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { AdjustmentFileRow } from './AdjustmentFileRow';

const LOOKS: Record<RetractionState | 'off', { tone: Tone; remedy?: 'setup' | 'file' }> = {
  off: { tone: 'info', remedy: 'setup' },
  waiting: { tone: 'waiting' },
  too_recent: { tone: 'waiting' },
  retracted: { tone: 'good' },
  no_order_id: { tone: 'waiting', remedy: 'setup' },
  expired: { tone: 'info' },
  not_found: { tone: 'waiting', remedy: 'setup' },
  not_allowed: { tone: 'bad', remedy: 'file' },
  read_only: { tone: 'bad', remedy: 'file' },
  refused: { tone: 'bad', remedy: 'file' },
};

/** What became of telling Google about a fake, and what the user can do. */
export function RetractionNotice({
  conversion: { domainId, label, retraction },
}: {
  conversion: Conversion;
}): ReactNode {
  const { t } = useTranslation();
  const setting = useQuery('getRetractionSetting', { query: { domainId } }).data;
  const state = retraction ?? (label === 'fake' && setting?.connected && !setting.enabled && 'off');
  if (!state) return null;
  const { tone, remedy } = LOOKS[state];
  const toSetup = { label: t('conversions.setup.title'), onPress: () => router.push('/conversions/setup') };
  return (
    <>
      <Notice
        tone={tone}
        title={t(`conversion.retraction.${state}.title`)}
        message={t(`conversion.retraction.${state}.message`, { days: RETRACTION_DAYS })}
        action={remedy === 'setup' ? toSetup : undefined}
      />
      {remedy === 'file' && (
        <RowGroup>
          <AdjustmentFileRow domainId={domainId} />
        </RowGroup>
      )}
    </>
  );
}
