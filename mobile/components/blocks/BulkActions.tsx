import type { RouteResponse } from '@clickweir/contract';
import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Inline } from '@/components/ui/Inline';
import { joinFacts } from '@/components/ui/join-facts';
import { useToast } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { space } from '@/constants/theme';
import { MAX_CHOSEN_IDS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey, Translation } from '@/i18n';
import type { QueueResult } from '@/store/queue/saga';
import type { BulkRoute } from '@/store/queue/slice';
import { NoteField } from './NoteField';

type Answer = Partial<RouteResponse<'blockAddresses'>> | undefined;

function wordResults(
  name: BulkRoute,
  results: QueueResult[],
  { t, errorText }: Translation,
): [string, 'good' | 'waiting' | 'bad'] {
  const answers: Answer[] = [];
  for (const result of results) {
    if (result.status === 'refused') return [errorText(result.error), 'bad'];
    if (result.status === 'queued') return [t('bulk.queued'), 'waiting'];
    answers.push(result.answer as Answer);
  }
  const added = sumBy(answers, (answer) => answer?.added ?? 0);
  const waiting = sumBy(answers, (answer) => answer?.waiting ?? 0);
  if (added === 0) return [t('bulk.unchanged'), 'waiting'];
  const done = t(`bulk.${name}.done`, { count: added });
  return waiting > 0 ? [`${done} ${t('bulk.waiting', { count: waiting })}`, 'waiting'] : [done, 'good'];
}

interface BulkActionsProps {
  selection: { chosen: { ip: string }[]; end: () => void };
  /** Added to the question before blocking. */
  warning?: string;
  /** The chosen rows as a file. */
  file: { save: () => void; isPending: boolean };
  /** What to do instead, when more are chosen than a file can be asked for. */
  tooMany: TextKey;
}

/** The foot of a list while clicks or visitors are being selected. Blocking and allowing can wait for the network. */
export function BulkActions({ selection: { chosen, end }, warning = '', file, tooMany }: BulkActionsProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const toast = useToast();
  const queue = useQueue();
  const { id: domainId } = useActiveDomain();
  const [asked, setAsked] = useState<BulkRoute>();
  const [note, setNote] = useState('');
  const [pending, setPending] = useState<BulkRoute>();
  const asksToBlock = asked === 'blockAddresses';
  const addresses = [...new Set(chosen.map(({ ip }) => ip))];
  const counted = t('bulk.addresses', { count: addresses.length });
  const button = { compact: true, disabled: chosen.length === 0 || pending !== undefined, style: styles.button };

  async function add(name: BulkRoute): Promise<void> {
    const body = { domainId, addresses, ...(name === 'blockAddresses' && { note }) };
    setPending(name);
    toast(...wordResults(name, await queue.addAddresses(name, body), translation));
    setPending(undefined);
    end();
  }

  function save(): void {
    if (chosen.length > MAX_CHOSEN_IDS) toast(t(tooMany, { count: MAX_CHOSEN_IDS }), 'bad');
    else file.save();
  }

  return (
    <>
      <Inline spread>
        <Text variant="label" aria-live="polite">
          {joinFacts(t('bulk.chosen', { count: chosen.length }), addresses.length !== chosen.length && counted)}
        </Text>
        <TextLink role="button" label={t('common.cancel')} onPress={end} style={styles.cancel} />
      </Inline>
      <Inline wrap>
        {(['blockAddresses', 'allowAddresses'] as const).map((name) => (
          <May key={name} route={name}>
            <Button
              {...button}
              variant={name === 'blockAddresses' ? 'danger' : 'secondary'}
              label={t(`bulk.${name}.label`)}
              loading={pending === name}
              onPress={() => setAsked(name)}
            />
          </May>
        ))}
        <Button {...button} variant="secondary" label={t('bulk.export')} loading={file.isPending} onPress={save} />
      </Inline>
      {asked && (
        <ConfirmSheet
          title={t(`bulk.${asked}.title`, { addresses: counted })}
          message={`${asksToBlock ? warning : ''} ${t(`bulk.${asked}.message`)}`.trim()}
          confirmLabel={t(`bulk.${asked}.label`)}
          destructive={asksToBlock}
          onAnswer={(agreed) => {
            setAsked(undefined);
            if (agreed) void add(asked);
          }}
        >
          {asksToBlock && <NoteField value={note} onChangeText={setNote} />}
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  cancel: { marginVertical: -space.sm },
});
