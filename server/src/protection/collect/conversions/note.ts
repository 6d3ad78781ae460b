import { isEqual, isUndefined, max, omitBy } from 'lodash-es';
import { SECOND } from '../../../core/clock';
import type { Converting } from '../../scoring/observations';
import type { SessionWithClick } from '../../traffic/clicks';

interface News extends Pick<Converting, 'answersScore' | 'label'> {
  at: Date;
  /** False for one that was reported before. */
  isNew: boolean;
}

/** Adds a conversion to the evidence of its visit. False when that knew it all. */
export function noteConversion(session: SessionWithClick, { at, isNew, answersScore, ...labelled }: News): boolean {
  const known = session.evidence.conversion;
  const { label } = { ...known, ...labelled };
  const conversion = {
    count: Math.max(1, (known?.count ?? 0) + Number(isNew)),
    seconds: known?.seconds ?? Math.max(session.durationSec ?? 0, Math.floor((+at - +session.startedAt) / SECOND)),
    ...omitBy({ answersScore: max([known?.answersScore, answersScore]), label }, isUndefined),
  };
  if (isEqual(conversion, known)) return false;
  session.converted = true;
  session.evidence = { ...session.evidence, conversion };
  return true;
}
