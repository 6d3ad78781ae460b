/** The combined format of nginx and Apache. One pattern for the whole line would take twice as long over the quoted fields. */
import { readLeadingFields, trailingFieldsReader } from './combined-fields';
import { BLANK_REQUEST, readRequestLine, unquote, type LineParser } from './request';
import { readCommonTime } from './time';

// Some hosts add the time taken, after the date or after the size.
const TIME = / \[(\d\d\/\w{3}\/\d{4}:[\d:.]{8,15} [+-]\d{4})\](?: \(\d+ s\))? "/;
const STATUS_AND_SIZE = /^ \d{3} [\d-]+(?: [\d.]+)? $/;

function isEscaped(line: string, index: number): boolean {
  let backslashes = 0;
  while (line[index - 1 - backslashes] === '\\') backslashes += 1;
  return backslashes % 2 === 1;
}

/** The place of the next quote that is not escaped, or the line's length. */
function quoteAfter(line: string, index: number): number {
  let quote = line.indexOf('"', index + 1);
  while (quote > 0 && isEscaped(line, quote)) quote = line.indexOf('"', quote + 1);
  return quote < 0 ? line.length : quote;
}

export function combinedParser(): LineParser {
  const readTrailingFields = trailingFieldsReader();
  return (line) => {
    const time = TIME.exec(line);
    if (!time) return null;
    const requestOpens = time.index + time[0].length - 1;
    const requestCloses = quoteAfter(line, requestOpens);
    const referrerOpens = quoteAfter(line, requestCloses);
    const referrerCloses = quoteAfter(line, referrerOpens);
    const agentOpens = referrerCloses + 2;
    const agentCloses = quoteAfter(line, agentOpens);
    const statusAndSize = line.slice(requestCloses + 1, referrerOpens);
    const hasAgent = agentCloses < line.length && line.startsWith('" "', referrerCloses);
    if (!hasAgent || !STATUS_AND_SIZE.test(statusAndSize)) return null;

    const [method, target] = readRequestLine(unquote(line.slice(requestOpens + 1, requestCloses)));
    const leading = readLeadingFields(line.slice(0, time.index));
    const trailing = readTrailingFields(target ? line.slice(agentCloses + 1) : '');
    return {
      ...BLANK_REQUEST,
      at: readCommonTime(time[1] ?? ''),
      peer: leading.peer,
      forwardedFor: trailing.forwardedFor ?? leading.forwardedFor ?? '',
      host: leading.host ?? trailing.host ?? '',
      method,
      target,
      status: Number(statusAndSize.slice(1, 4)),
      referrer: unquote(line.slice(referrerOpens + 1, referrerCloses)),
      userAgent: unquote(line.slice(agentOpens + 1, agentCloses)),
    };
  };
}
