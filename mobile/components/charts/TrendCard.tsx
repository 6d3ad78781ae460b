import { startOfDay } from '@clickweir/contract/light';
import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrendChart } from '@/components/late/parts';
import { openLedger, type LedgerFilter } from '@/components/ledger/address';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Format } from '@/i18n/format';
import type { TrendLine } from './TrendChart';

const WEEK = 7;
const YEAR = 365;
const HOUR_MS = 3_600_000;

interface Moment {
  date: string;
  hour?: number | null;
}

interface TrendCardProps<Key extends string> {
  title: string;
  caption?: string;
  points: (Moment & Record<NoInfer<Key>, number>)[];
  lines: TrendLine<Key>[];
  /** Which clicks a point opens, unless it is all of its day or hour. */
  filter?: LedgerFilter;
}

function wordMoments(points: Moment[], format: Format): string[] {
  const wordDay = points.length > YEAR ? format.dayWithYear : format.day;
  return points.map(({ date, hour }) => (hour == null ? wordDay(date) : format.hour(hour)));
}

/** An hour goes by its place in the day, because the clock shows one twice when it goes back. */
const keyOf = ({ date, hour }: Moment, index: number): string | number => (hour == null ? date : index);

/** A chart whose legend holds the totals, or the values of the point that was touched, with a link to its clicks. */
export function TrendCard<Key extends string>({
  title,
  caption,
  points,
  lines,
  filter,
}: TrendCardProps<Key>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { reportTimeZone } = useActiveDomain();
  // Kept by key, so that the selection stays on its day when the range moves.
  const [touched, setTouched] = useState<string | number>();
  const keys = points.map(keyOf);
  const moments = wordMoments(points, format);
  const index = keys.findIndex((key) => key === touched);
  const point = points[index];
  const isWeek = points.length <= WEEK && points[0]?.hour == null;
  const legend = lines.map(({ key, label, tone }) => ({
    tone,
    label: `${label} ${format.number(point ? point[key] : sumBy(points, key))}`,
  }));

  function openClicks({ date: day, hour }: Moment): void {
    if (hour == null) return openLedger({ ...filter, day });
    const start = new Date(startOfDay(day, reportTimeZone).getTime() + index * HOUR_MS);
    openLedger({ ...filter, day, hour: start.toISOString() });
  }

  const selection = point && (
    <Touchable
      aria-label={t('reports.showTotals', { moment: moments[index] ?? '' })}
      onPress={() => setTouched(undefined)}
      style={styles.selection}
    >
      <Text variant="label" color="accent">
        {moments[index]}
      </Text>
      <Icon name="x" color="accent" size={size.iconSmall} />
    </Touchable>
  );

  return (
    <Card role="group" aria-label={title} title={title} action={selection} style={styles.card}>
      {!!caption && <Text variant="caption">{caption}</Text>}
      <Inline wrap gap="xs">
        {legend.map((pill) => (
          <Pill key={pill.tone} {...pill} />
        ))}
      </Inline>
      <TrendChart
        label={title}
        points={points}
        lines={lines}
        ticks={isWeek ? points.map(({ date }) => format.weekday(date)) : moments}
        selected={point && index}
        reading={[moments[index] ?? t('reports.total'), ...legend.map(({ label }) => label)].join(', ')}
        onSelect={(chosen) => setTouched(keys[chosen])}
      />
      {point && <TextLink label={t('ledger.open')} onPress={() => openClicks(point)} style={styles.link} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm },
  link: { alignSelf: 'flex-end', marginBottom: -space.md },
  selection: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginVertical: -space.md },
});
