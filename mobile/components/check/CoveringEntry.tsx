import type { CoveringExclusion } from '@clickweir/contract';
import { reasonTitle } from '@clickweir/contract/reasons';
import type { ReactNode } from 'react';
import { ExclusionRow } from '@/components/exclusions/ExclusionRow';
import { joinFacts } from '@/components/ui/join-facts';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n';

function remarkOn({ ours, neededBy }: CoveringExclusion): TextKey | undefined {
  if (neededBy === 'otherDomain') return 'check.otherDomain';
  if (!ours) return 'check.noDate';
  return neededBy ? undefined : 'check.leaving';
}

/** An entry of Google's list that covers the checked address, with since when and why. */
export function CoveringEntry({ domainId, entry }: { domainId: string; entry: CoveringExclusion }): ReactNode {
  const { t, locale } = useTranslation();
  const format = useFormat();
  const { ours, since, cause } = entry;
  const remark = remarkOn(entry);
  return (
    <ExclusionRow domainId={domainId} exclusion={entry}>
      {since !== null && (
        <Text variant="small" color="main">
          {t(ours ? 'check.since' : 'check.seen', { when: format.dateTime(since) })}
        </Text>
      )}
      {cause && (
        <Text variant="small" color="main">
          {joinFacts(t(`check.cause.${cause.source}`), cause.reason && reasonTitle(cause.reason, locale))}
        </Text>
      )}
      {remark && <Text variant="caption">{t(remark)}</Text>}
    </ExclusionRow>
  );
}
