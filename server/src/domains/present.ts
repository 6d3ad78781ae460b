import type { Domain } from '@clickweir/contract';
import { escape } from 'lodash-es';
import type { Settings } from '../settings';
import type { DomainRow } from './model';

export function presentDomain({ PUBLIC_URL }: Settings, row: DomainRow): Domain {
  const { salt, deletingSince, createdAt, ...shown } = row;
  const snippet = `<script async src="${escape(PUBLIC_URL)}/t.js" data-site="${row.siteKey}"></script>`;
  return { ...shown, snippet, createdAt: createdAt.toISOString() };
}
