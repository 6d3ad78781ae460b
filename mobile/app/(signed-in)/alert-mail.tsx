import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { MailTopicRow } from '@/components/settings/MailTopicRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { OPTIONAL_MAIL_TOPICS, URGENT_MAIL_TOPICS } from '@/generated/constants';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';

export default function AlertMailScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const query = useQuery('getMailChoices', {});
  const groups = [
    { title: t('alertMail.urgent'), topics: URGENT_MAIL_TOPICS },
    { title: t('alertMail.optional'), topics: OPTIONAL_MAIL_TOPICS },
  ];
  return (
    <Screen title={t('alertMail.title')} back="/settings">
      <Text variant="small">{t('alertMail.intro', { email })}</Text>
      <QueryView query={query}>
        {(choices) =>
          groups.map(({ title, topics }) => (
            <RowGroup key={title} title={title}>
              {topics.map((topic) => (
                <MailTopicRow key={topic} topic={topic} isOn={choices[topic]} />
              ))}
            </RowGroup>
          ))
        }
      </QueryView>
    </Screen>
  );
}
