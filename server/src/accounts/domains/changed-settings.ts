import { omit, pick } from 'lodash-es';
import { changedSettings, type Change } from '../activity/changes';
import type { DomainRow } from './model';

const RULE_COLUMNS = ['autoBlock', 'fraudThreshold', 'blockDays'] as const;

const rulesOf = (domain: Partial<DomainRow>): object => ({ ...pick(domain, RULE_COLUMNS), ...domain.rules });

/** The activity entries for saving these values over a domain's. */
export function changesToDomain(saved: DomainRow, values: Partial<DomainRow>): Change[] {
  return [
    ...changedSettings(saved.id, rulesOf(saved), rulesOf(values), 'rule.changed'),
    ...changedSettings(saved.id, saved, omit(values, 'rules', ...RULE_COLUMNS)),
  ];
}
