import { parseBlockValue, type BlockValue, type ImportResult } from '@clickweir/contract';
import { sortBy, truncate } from 'lodash-es';
import { handle } from '../http/handler';
import { addManualBlocks } from './add-manual';
import { changeBlocks } from './change-blocks';
import { isAddress, readBlockList, type ListedText } from './read-block-list';

export const importHandler = handle('importBlocks', async (parts, { domain, query, body }) => {
  const result: ImportResult = { added: 0, madePermanent: 0, values: [], skipped: [] };
  const skip = ({ line, text }: ListedText, code: ImportResult['skipped'][number]['code']): void => {
    result.skipped.push({ line, code, text: truncate(text, { length: 60, omission: '…' }) });
  };

  const valid: (ListedText & { parsed: BlockValue })[] = [];
  for (const entry of readBlockList(body, query.column)) {
    // Our own export lists device fingerprints among the addresses.
    const parsed = parseBlockValue(isAddress(entry.text) ? 'ip' : 'device', entry.text);
    if ('fault' in parsed) skip(entry, parsed.fault === 'invalid_device' ? 'invalid_ip' : parsed.fault);
    else valid.push({ ...entry, parsed });
  }

  const values = valid.map(({ parsed }) => parsed);
  const outcomes = await changeBlocks(parts, domain.id, (locked) =>
    addManualBlocks(parts, locked, values, { adoptAuto: true }),
  );
  valid.forEach((entry, index) => {
    const outcome = outcomes[index]?.result;
    if (outcome === 'added' || outcome === 'madePermanent') result.values.push(entry.parsed.value);
    else if (outcome) skip(entry, outcome);
    if (outcome === 'madePermanent') result.madePermanent += 1;
  });
  return { ...result, added: result.values.length, skipped: sortBy(result.skipped, 'line') };
});
