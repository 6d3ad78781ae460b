import type { Plan, Platform } from '../common';

/** The one rule of entitlement: Meta, with its leads, needs the Enterprise plan. */
export const planIncludes = (plan: Plan, platform: Platform): boolean => platform === 'google' || plan === 'enterprise';
