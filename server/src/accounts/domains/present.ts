import { snippetFor, type Domain } from '@clickweir/contract';
import type { Settings } from '../../core/settings';
import type { DomainWithRole } from './roles';

export function presentDomain({ PUBLIC_URL }: Settings, row: DomainWithRole): Domain {
  const { salt, placesVersion, hasWebhooks, serverKeyHash, serverKeyMadeBy, deletingSince, ...shown } = row;
  // Encoded so that it can stand in an attribute or a script's string.
  const trackerUrl = new URL(`${PUBLIC_URL}/t.js`).href.replaceAll("'", '%27');
  return {
    ...shown,
    trackerUrl,
    snippet: snippetFor({ ...row, trackerUrl }),
    lastLogAt: row.lastLogAt?.toISOString() ?? null,
    serverKeyCreatedAt: row.serverKeyCreatedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
