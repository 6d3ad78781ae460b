import type { MailTopic } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useTranslation } from '@/hooks/useTranslation';

const ICONS: Record<MailTopic, IconName> = {
  connections: 'unplug',
  tracking: 'activity',
  exclusions: 'shield-alert',
  meta: 'megaphone',
  webhooks: 'send',
  serverKeys: 'key-round',
  fraudSpikes: 'trending-up',
  removals: 'ban',
  placements: 'globe',
  leads: 'inbox',
  blocks: 'shield',
};

/** The switch for one kind of alert. It moves at once, and moves back with the reason if the save fails. */
export function MailTopicRow({ topic, isOn }: { topic: MailTopic; isOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useAnnouncedMutation('updateMailChoices');
  const [wanted, setWanted] = useState(isOn);

  function choose(value: boolean): void {
    setWanted(value);
    void run({ body: { [topic]: value } });
  }

  return (
    <SwitchRow
      icon={ICONS[topic]}
      label={t(`alertMail.topics.${topic}`)}
      hint={t(`alertMail.hints.${topic}`)}
      value={isPending ? wanted : isOn}
      onChange={choose}
    />
  );
}
