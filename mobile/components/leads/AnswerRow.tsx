import type { LeadAnswer } from '@clickweir/contract';
import * as Linking from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBubble } from '@/components/ui/IconBubble';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { useTranslation } from '@/hooks/useTranslation';
import { contactLink } from './contact-link';

const FOLDED_LENGTH = 400;

/** One question and its answer. A tap on a phone number calls it, and one on an address writes to it. */
export function AnswerRow({ answer: { label, kind, values } }: { answer: LeadAnswer }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const [isUnfolded, setUnfolded] = useState(false);
  const text = values.join('\n').trim();
  const isFolded = text.length > FOLDED_LENGTH && !isUnfolded;
  const link = isFolded ? undefined : contactLink(kind, values[0] ?? '');
  const action = kind === 'phone' ? 'phone' : 'mail';

  const content = (
    <RowContent pinned trailing={!!link && <IconBubble icon={action} />}>
      <Text variant="label">{label}</Text>
      <Text selectable={!link} color={link ? 'accent' : text ? 'main' : 'faint'}>
        {isFolded ? `${text.slice(0, FOLDED_LENGTH)}…` : text || t('lead.unanswered')}
      </Text>
      {isFolded && <TextLink role="button" label={t('ui.showMore')} onPress={() => setUnfolded(true)} />}
    </RowContent>
  );
  if (!link) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="link"
      aria-label={t(`lead.contact.${action}`, { contact: text })}
      // A tablet may have nothing that dials.
      onPress={() => Linking.openURL(link).catch(() => copy(text))}
      onLongPress={() => copy(text)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
});
