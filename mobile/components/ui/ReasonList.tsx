import type { ReactNode } from 'react';
import type { Tone } from '@/constants/colors';
import type { IconName } from './Icon';
import { RowGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';
import { Text } from './Text';

const WEIGHTY_POINTS = 25;

export interface WordedReason {
  icon: IconName;
  title: string;
  detail?: string;
  points: number;
  onPress?: () => void;
}

interface ReasonListProps {
  title?: string;
  reasons: WordedReason[];
  /** What to say when there are no reasons. */
  empty: string;
}

function toneOf(points: number): Tone {
  if (points <= 0) return 'good';
  return points >= WEIGHTY_POINTS ? 'bad' : 'waiting';
}

function signed(points: number): string {
  return points > 0 ? `+${points}` : String(points).replace('-', '−');
}

/** Why a score is what it is: each reason with its points. */
export function ReasonList({ title, reasons, empty }: ReasonListProps): ReactNode {
  return (
    <RowGroup title={title}>
      {reasons.length === 0 && <SettingsRow icon="shield-check" tone="good" label={empty} />}
      {reasons.map(({ icon, title: label, detail, points, onPress }) => (
        <SettingsRow
          key={`${label} ${detail}`}
          icon={icon}
          tone={toneOf(points)}
          label={label}
          hint={detail}
          onPress={onPress}
          control={
            <Text variant="strong" color={toneOf(points)}>
              {signed(points)}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
