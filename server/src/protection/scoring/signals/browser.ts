import type { Reason } from '@clickweir/contract';
import { reason, type Evidence } from '../evidence';

const POINTS = { proof: 100, strong: 45, weak: 12 } as const;

export function browserReasons({ findings }: Evidence): Reason[] {
  return findings.map(({ code, strength, params }) => reason(code, POINTS[strength], params));
}

export function isProvenAutomated({ findings }: Evidence): boolean {
  return findings.some(({ strength }) => strength === 'proof');
}
