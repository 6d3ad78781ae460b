import { Type, type Static } from 'typebox';
import { Platform } from '../common';

/** Why a block is waiting or has failed. */
export const SYNC_REASONS = ['not_connected', 'connection_expired', 'quota', 'no_slots', 'platform_error'] as const;
export const SyncReason = Type.Enum(SYNC_REASONS);
export type SyncReason = Static<typeof SyncReason>;

/** What stays on an ad account that can no longer be reached: excluded addresses on Google, ad set names on Meta. */
export const LeftBehind = Type.Object({
  platform: Platform,
  externalAccountId: Type.String(),
  entries: Type.Array(Type.String()),
});
export type LeftBehind = Static<typeof LeftBehind>;

export const connectionFieldErrors = [] as const;
export const connectionProblems = {} as const;
export const connectionProblemDetails = { leftBehind: Type.Optional(Type.Array(LeftBehind)) };
export const connectionRoutes = {};
