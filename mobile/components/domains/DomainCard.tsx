import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fraudFacts } from '@/components/reports/fraud-facts';
import { rolePill } from '@/components/team/team-words';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { IconBubble } from '@/components/ui/IconBubble';
import { Inline } from '@/components/ui/Inline';
import { Pill } from '@/components/ui/Pill';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { useDomains } from '@/hooks/useDomains';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { healthOf, type DomainRow } from './domain-rows';
import { DomainControls } from './DomainControls';
import { hasTraffic } from './has-traffic';
import { HEALTH_LOOKS, toneOfTrouble } from './health-look';
import { useOpenDomain } from './useOpenDomain';

/** One domain at a glance: its health, fraud rate and money. A tap makes it the active one. */
export function DomainCard({ domain, overview }: DomainRow): ReactNode {
  const { id, hostname, displayName, role, ownerEmail: owner } = domain;
  const isHeardFrom = hasTraffic(domain);
  const { t } = useTranslation();
  const { rate, money } = useFormat();
  const { active } = useDomains();
  const open = useOpenDomain();
  const health = healthOf({ domain, overview });
  const troubles = overview?.troubles.filter((trouble) => trouble !== 'unverified') ?? [];
  const figures = [
    [t('metrics.fraudRate'), rate(overview?.fraudRate)],
    [t('domains.fakeSpend'), money(overview?.fakeSpendMicros, overview?.currency)],
    [t('metrics.savingsMicros'), money(overview?.savingsMicros, overview?.currency)],
  ] as const;

  return (
    <Card role="group" aria-label={hostname} style={styles.card}>
      <Touchable onPress={() => open(id)} style={styles.summary}>
        <RowContent
          pinned
          leading={<IconBubble {...HEALTH_LOOKS[health]} />}
          trailing={id === active?.id && <Pill tone="accent" label={t('domains.viewing')} />}
        >
          <Text variant="heading">{displayName}</Text>
          <Text variant="small">{hostname}</Text>
        </RowContent>
        {role !== 'owner' && (
          <Inline>
            <Pill {...rolePill(role, t)} />
            <Text variant="small">{t('domains.sharedBy', { owner })}</Text>
          </Inline>
        )}
        <Inline wrap gap="xs">
          {troubles.map((trouble) => (
            <Pill key={trouble} tone={toneOfTrouble(trouble)} label={t(`domains.troubles.${trouble}`)} />
          ))}
          <Pill
            tone={isHeardFrom ? 'good' : 'waiting'}
            label={t(isHeardFrom ? 'domains.verified' : 'domains.troubles.unverified')}
          />
          {health === 'good' && <Pill tone="good" label={t('domains.healthy')} />}
        </Inline>
        {isHeardFrom && <FigureGrid figures={figures} />}
        {isHeardFrom && overview && <Text variant="small">{fraudFacts(overview, t)}</Text>}
      </Touchable>
      <Inline gap="md" style={styles.controls}>
        <DomainControls domain={domain}>
          <Column grow>
            <Text>{t('settings.protection.title')}</Text>
          </Column>
        </DomainControls>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  summary: { gap: space.md },
  controls: { paddingTop: space.xs, borderTopWidth: size.border, borderTopColor: palette.divider },
});
