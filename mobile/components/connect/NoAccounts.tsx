import type { AdConnection, ConnectionFault } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

interface NoAccountsProps {
  connection: AdConnection;
  cause: ConnectionFault | 'expired';
  onLeave: () => void;
}

/** Why the picker has nothing to offer. */
export function NoAccounts({ connection, cause, onLeave }: NoAccountsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="user-x"
      tone="waiting"
      title={t('connect.picker.none')}
      message={t(cause === 'expired' ? 'connect.expired' : `connect.fault.${cause}`, {
        platform: t(`ads.${connection.platform}`),
      })}
      action={{ label: t('connect.backToAccounts'), onPress: onLeave }}
    />
  );
}
