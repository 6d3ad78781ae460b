import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { serverChoice } from '@/services/server-choice';
import { nameOfServer } from '@/services/server-url';
import { Mark } from './Mark';

interface AuthScreenProps {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The frame of sign-in and its companions: the mark, a title and one short form. */
export function AuthScreen({ title, lead, children }: AuthScreenProps): ReactNode {
  const { t } = useTranslation();
  const otherServer = serverChoice.current();
  return (
    <Screen narrow centered>
      <Column gap="xxl">
        <Mark />
        <Column gap="sm">
          <Text variant="title" align="center" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text color="secondary" align="center">
            {lead}
          </Text>
          {!!otherServer && (
            <Text variant="strong" align="center">
              {t('server.current', { name: nameOfServer(otherServer) })}
            </Text>
          )}
        </Column>
        <Column>{children}</Column>
      </Column>
    </Screen>
  );
}
