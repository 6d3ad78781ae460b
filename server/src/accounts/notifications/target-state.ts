import type { Block, Lead } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import type { NotificationRow } from './model';

/** The current state of the block or lead that a notification is about, so that its text stays true. */
export interface TargetState {
  lead?: { form: string; score: number; label: Lead['label'] };
  syncState?: Block['syncState'];
}

/** Gives states by notification id, for the kinds that it knows. */
export type TargetStateReader = (deps: Dependencies, rows: NotificationRow[]) => Promise<[string, TargetState][]>;
