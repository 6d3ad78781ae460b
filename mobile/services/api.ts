import type { Problem, ProblemCode, RouteInput, RouteName } from '@clickweir/contract';
import type { DocumentPickerAsset } from 'expo-document-picker';

export interface Failure {
  code: ProblemCode | 'offline' | 'timeout' | 'bad_answer' | 'not_saved' | 'not_public' | 'access_ended';
  /** The server's own account of a refusal. */
  problem?: Problem;
}

export type Outcome<Data> = { ok: true; data: Data } | { ok: false; error: Failure };

export interface ApiRequest<Name extends RouteName = RouteName> {
  name: Name;
  input: RouteInput<Name>;
}

/** A file that is sent as the body, without being read into memory. */
export interface Upload {
  file: DocumentPickerAsset;
  /** Gets the share that has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
}

/** Rejects when no answer comes. */
export type PostFile = (
  url: string,
  upload: Upload,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: string }>;

export interface CallOptions {
  token: string | null;
  signal: AbortSignal;
  idempotencyKey?: string;
  upload?: Upload;
}

/**
 * The server, as the store sees it. A call never throws. Its data is the route's JSON, not yet checked, or the
 * unread `Response` of a route that produces a file.
 */
export interface Api {
  call<Name extends RouteName>(request: ApiRequest<Name>, options: CallOptions): Promise<Outcome<unknown>>;
}

export function failed(code: Failure['code'], problem?: Problem): Outcome<never> {
  return { ok: false, error: { code, problem } };
}

export function isUnreachable({ code }: Failure): boolean {
  return code === 'offline' || code === 'timeout';
}

/** The server may have made the change all the same. */
export function isAnswerLost(failure: Failure): boolean {
  return isUnreachable(failure) || ['unavailable', 'bad_answer', 'internal_error'].includes(failure.code);
}
