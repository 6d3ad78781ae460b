import type { AddressCheck } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { RelatedActivity } from '@/components/activity/RelatedActivity';
import { BlockRow } from '@/components/blocks/BlockRow';
import { BlockSheet } from '@/components/blocks/BlockSheet';
import { useAllow } from '@/components/blocks/useAllow';
import { useConnectAction } from '@/components/connect/useConnectAction';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { CoveringEntry } from './CoveringEntry';

const TONES: Record<AddressCheck['verdict'], Tone> = {
  excluded: 'bad',
  partlyExcluded: 'bad',
  waiting: 'waiting',
  clear: 'good',
  unknown: 'info',
};

/** The answer about one address, all that it rests on, and the way to let it see the ads again. */
export function CheckResult({ domainId, check }: { domainId: string; check: AddressCheck }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const allowing = useAllow();
  const [openedId, setOpenedId] = useState<string>();
  const { kind, value, verdict, exclusions, blocks, allowlistEntry, checkedAt, listProblem } = check;
  const opened = blocks.find(({ id }) => id === openedId);
  const when = format.relative(checkedAt);
  const connect = useConnectAction(t('connect.title'));
  return (
    <>
      <Notice
        tone={TONES[verdict]}
        title={t(`check.verdict.${verdict}.title`, { value })}
        message={t(`check.verdict.${verdict}.message`)}
      />
      {listProblem && (
        <Notice
          tone="waiting"
          message={exclusions.length > 0 ? t('exclusions.outdated', { when }) : t(`check.list.${listProblem}`)}
          action={listProblem === 'unreachable' ? undefined : connect}
        />
      )}
      {allowlistEntry ? (
        <Notice
          icon="user-check"
          message={t('check.allowed', { value: allowlistEntry.value, when: format.dateTime(allowlistEntry.createdAt) })}
        />
      ) : (
        <May route="createAllowlistEntry">
          <Button
            variant={blocks.length > 0 || exclusions.some(({ neededBy }) => neededBy) ? 'primary' : 'secondary'}
            icon="user-check"
            label={t('check.allow')}
            loading={allowing.isPending}
            onPress={() => void allowing.run({ domainId, kind, value })}
          />
        </May>
      )}
      {exclusions.length > 0 && (
        <Section title={t('check.onList')}>
          {exclusions.some(({ ours }) => !ours) && <Notice tone="waiting" message={t('check.allowNotEnough')} />}
          {exclusions.map((entry) => (
            <CoveringEntry key={entry.id} domainId={domainId} entry={entry} />
          ))}
        </Section>
      )}
      {blocks.length > 0 && (
        <Section title={t('check.blocks')}>
          {blocks.map((block) => (
            <BlockRow key={block.id} block={block} onPress={() => setOpenedId(block.id)} />
          ))}
        </Section>
      )}
      <RelatedActivity subjects={[value]} />
      {!listProblem && <Text variant="small">{t('exclusions.checked', { when })}</Text>}
      {opened && <BlockSheet block={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
