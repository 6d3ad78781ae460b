import type { Visitor } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { openLedger } from '@/components/ledger/address';
import { Facts } from '@/components/ui/Facts';
import { Inline } from '@/components/ui/Inline';
import { joinFacts } from '@/components/ui/join-facts';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { NO_VALUE } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { otherFlags, raisedFlags } from './flags';

/** All seven security flags, and what is known of the visitor. */
export function VisitorProfile({ visitor }: { visitor: Visitor }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Section title={t('visitor.security')}>
        <Inline wrap>
          {[...raisedFlags(visitor.flags, t), ...otherFlags(visitor.flags, t)].map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Inline>
      </Section>
      <Facts
        title={t('visitor.profile')}
        facts={[
          [
            t('visitor.isp'),
            joinFacts(visitor.isp, visitor.asn !== null && `AS${visitor.asn}`) || t('common.unknown'),
            () => openLedger({ isp: visitor.isp ?? NO_VALUE }),
          ],
          [t('visitor.device'), joinFacts(t(`deviceTypes.${visitor.deviceType}`), visitor.browser, visitor.os)],
          [t('visitor.pages'), format.number(visitor.pageViews)],
          [t('visitor.timeOnSite'), format.duration(visitor.durationSec)],
          [t('metrics.adClicks'), format.number(visitor.adClicks)],
          [t('metrics.fakeClicks'), format.number(visitor.fakeClicks)],
          [t('visitor.firstSeen'), format.dateTime(visitor.firstSeen)],
          [t('visitor.lastSeen'), format.dateTime(visitor.lastSeen)],
          [t('blocks.field.device'), visitor.deviceFingerprint],
        ]}
      />
    </>
  );
}
