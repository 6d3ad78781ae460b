import type { AdConnection } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';
import { needsMending } from './connection-look';
import { PlatformCard } from './PlatformCard';
import { SuffixRow } from './SuffixRow';
import { useAccountCheck } from './useAccountCheck';

const lacksSuffix = ({ warnings }: AdConnection): boolean => warnings.includes('url_suffix_missing');

function SuffixCheckRow({ connection }: { connection: AdConnection }): ReactNode {
  const { t } = useTranslation();
  const check = useAccountCheck(connection, lacksSuffix);
  return <SettingsRow icon="refresh-cw" hint={t('connect.suffix.checkHint')} {...check} />;
}

/** The domain's Google Ads connection, with the URL suffix that brings each click's keyword. */
export function GoogleCard({ domainId }: { domainId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PlatformCard platform="google" domainId={domainId}>
      {(connection) => {
        if (!connection.externalAccountId) return null;
        const isMissing = lacksSuffix(connection);
        // Any other trouble puts its own button at the top of the card.
        const isOnlyTrouble = isMissing && connection.status === 'connected' && !needsMending(connection);
        return [
          <SuffixRow
            key="suffix"
            tone={isMissing ? 'waiting' : 'accent'}
            hint={t(isMissing ? 'connect.suffix.missing' : 'connect.suffix.found')}
          />,
          connection.yours && isOnlyTrouble && <SuffixCheckRow key="check" connection={connection} />,
        ];
      }}
    </PlatformCard>
  );
}
