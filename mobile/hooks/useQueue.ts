import type { Block, Lead, LeadLabel, RouteBody, RouteInput } from '@clickweir/contract';
import { parseBlockValue } from '@clickweir/contract/light';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { MAX_ADDRESSES_ADDED, MAX_BLOCKS_REMOVED } from '@/generated/constants';
import type { AppStore } from '@/store';
import { useAppStore } from '@/store/hooks';
import { queueAndWait, queueChange, type QueueResult } from '@/store/queue/saga';
import type { BulkRoute } from '@/store/queue/slice';

type NamedBlock = Pick<Block, 'id' | 'value' | 'domainId'>;

export interface QueuedActions {
  /** A refusal that comes while the caller waits is the caller's to show. */
  block: (block: RouteBody<'createBlock'>) => Promise<QueueResult>;
  /** Blocks or allows many addresses. It gives the result of each call that this takes. */
  addAddresses: (name: BulkRoute, body: RouteBody<BulkRoute>) => Promise<QueueResult[]>;
  unblock: (block: NamedBlock) => void;
  writeNote: (block: NamedBlock, note: string) => void;
  /** The blocks are one domain's. */
  unblockMany: (blocks: Block[]) => void;
  labelLead: (lead: Pick<Lead, 'id' | 'domainId'>, label: LeadLabel) => void;
  labelConversion: (input: RouteInput<'labelConversion'>) => void;
  readNotification: (id: string) => void;
  updateProfile: (changes: RouteBody<'updateMe'>) => void;
}

function queuedActions({ run, dispatch, getState }: AppStore): QueuedActions {
  const unblock: QueuedActions['unblock'] = ({ id, value, domainId }) => {
    dispatch(queueChange({ name: 'deleteBlock', input: { params: { id } } }, value, domainId));
  };
  return {
    block(typed) {
      const parsed = parseBlockValue(typed.kind, typed.value);
      const body = 'fault' in parsed ? typed : { ...typed, ...parsed };
      return run(() => queueAndWait({ name: 'createBlock', input: { body } }, body.value, body.domainId));
    },
    addAddresses(name, body) {
      const send = (addresses: string[]): Promise<QueueResult> =>
        run(() => queueAndWait({ name, input: { body: { ...body, addresses } } }, addresses.join(', '), body.domainId));
      return Promise.all(chunk(body.addresses, MAX_ADDRESSES_ADDED).map(send));
    },
    unblock,
    writeNote({ id, value, domainId }, note) {
      dispatch(queueChange({ name: 'updateBlock', input: { params: { id }, body: { note } } }, value, domainId));
    },
    unblockMany(blocks) {
      // A block that is still in the queue has no id on the server yet, which only a single unblock waits for.
      const [unsent, stored] = partition(blocks, (block) => getState().queue.waiting.some(({ id }) => id === block.id));
      unsent.forEach(unblock);
      const domainId = stored[0]?.domainId ?? '';
      for (const ids of chunk(
        stored.map(({ id }) => id),
        MAX_BLOCKS_REMOVED,
      )) {
        dispatch(queueChange({ name: 'removeBlocks', input: { body: { domainId, ids } } }, undefined, domainId));
      }
    },
    labelLead({ id, domainId }, label) {
      dispatch(queueChange({ name: 'labelLead', input: { params: { id }, body: { label } } }, undefined, domainId));
    },
    labelConversion(input) {
      dispatch(queueChange({ name: 'labelConversion', input }, undefined, input.query.domainId));
    },
    readNotification(id) {
      // Each waiting one lowers the badge, so the same one must not wait twice.
      const { waiting } = getState().queue;
      if (waiting.some(({ name, input }) => name === 'readNotification' && input.params.id === id)) return;
      dispatch(queueChange({ name: 'readNotification', input: { params: { id } } }));
    },
    updateProfile(body) {
      dispatch(queueChange({ name: 'updateMe', input: { body } }));
    },
  };
}

/** Changes that show at once and are sent when the server can be reached. */
export function useQueue(): QueuedActions {
  const store = useAppStore();
  return useMemo(() => queuedActions(store), [store]);
}
