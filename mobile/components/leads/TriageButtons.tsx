import type { LeadLabel } from '@clickweir/contract';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { IconBubble } from '@/components/ui/IconBubble';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTranslation } from '@/hooks/useTranslation';
import { labelPill, type Triaged } from './lead-look';

const ICONS = { real: 'user-check', fake: 'user-x' } as const;

/** Real or Fake in one tap, and then the way back. */
export function TriageButtons({ lead, onLabel }: { lead: Triaged; onLabel: (label: LeadLabel) => void }): ReactNode {
  const { t } = useTranslation();
  const { isGuarding, guard } = useDoubleTapGuard();

  function mark(label: LeadLabel): void {
    guard();
    onLabel(label);
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(t(`lead.marked.${label}`));
  }

  if (lead.label === 'unreviewed') {
    return (
      <Grid>
        <Button icon={ICONS.real} label={t('leads.labels.real')} disabled={isGuarding} onPress={() => mark('real')} />
        <Button
          variant="danger"
          icon={ICONS.fake}
          label={t('leads.labels.fake')}
          disabled={isGuarding}
          onPress={() => mark('fake')}
        />
      </Grid>
    );
  }
  return (
    <RowContent
      pinned
      leading={<IconBubble icon={ICONS[lead.label]} tone={labelPill(lead, t).tone} />}
      trailing={
        <Button variant="secondary" label={t('lead.undo')} disabled={isGuarding} onPress={() => mark('unreviewed')} />
      }
    >
      <Text variant="strong">{t(`lead.marked.${lead.label}`)}</Text>
    </RowContent>
  );
}
