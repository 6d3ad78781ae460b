import type { Block, Lead } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import type { NotificationRow } from './model';

/** How a notification's subject stands when it is read, so that its text does not go out of date. */
export interface TargetState {
  lead?: { form: string; score: number; label: Lead['label'] };
  syncState?: Block['syncState'];
}

/** Gives states by notification id, for the kinds that it knows. */
export type TargetStateReader = (deps: Dependencies, rows: NotificationRow[]) => Promise<[string, TargetState][]>;
