import type { Lead, LeadLabel, LeadReason } from '@clickweir/contract';
import type { IconName } from '@/components/ui/Icon';
import type { PillProps } from '@/components/ui/Pill';
import type { WordedReason } from '@/components/ui/ReasonList';
import type { Tone } from '@/constants/colors';
import type { Translate } from '@/i18n';

/** What a lead from Meta and a conversion on the website have in common. */
export type Triaged = Pick<Lead, 'name' | 'fraudScore' | 'label' | 'receivedAt'>;

const LABEL_TONES: Record<LeadLabel, Tone> = { unreviewed: 'waiting', real: 'good', fake: 'bad' };

/** By the first word of a reason's code. */
const REASON_ICONS: Record<string, IconName> = {
  email: 'mail',
  phone: 'phone',
  name: 'user-x',
  test: 'flask-conical',
  contact: 'repeat',
  form: 'zap',
};

export function labelPill({ label }: Triaged, t: Translate): PillProps {
  return { label: t(`leads.labels.${label}`), tone: LABEL_TONES[label] };
}

export function wordLeadReason({ code, points }: LeadReason, t: Translate): WordedReason {
  return {
    icon: REASON_ICONS[code.replace(/_.*/, '')] ?? 'file-text',
    title: t(`lead.reasons.${code}.title`),
    detail: t(`lead.reasons.${code}.detail`),
    points,
  };
}
