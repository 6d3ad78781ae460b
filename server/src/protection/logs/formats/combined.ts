/** The combined format of nginx and Apache. */
import { readLeadingFields, trailingFieldsReader } from './combined-fields';
import { QUOTED, readRequestLine, unquote, type LineParser } from './request';
import { readCommonTime } from './time';

const TIME = String.raw`\[(\d\d/\w{3}/\d{4}:[\d:.]{8,15} [+-]\d{4})\]`;
// Some hosts add the time taken, after the date or after the size.
const FIELDS = new RegExp(String.raw` ${TIME}(?: \(\d+ s\))? ${QUOTED} (\d{3}) [\d-]+(?: [\d.]+)? ${QUOTED} ${QUOTED}`);

export function combinedParser(): LineParser {
  const readTrailingFields = trailingFieldsReader();
  return (line) => {
    const match = FIELDS.exec(line);
    if (!match) return null;
    const [method, target] = readRequestLine(unquote(match[2]));
    const leading = readLeadingFields(line.slice(0, match.index));
    const trailing = readTrailingFields(target ? line.slice(match.index + match[0].length) : '');
    return {
      at: readCommonTime(match[1] ?? ''),
      peer: leading.peer,
      forwardedFor: trailing.forwardedFor ?? leading.forwardedFor ?? '',
      host: leading.host ?? trailing.host ?? '',
      method,
      target,
      status: Number(match[3]),
      referrer: unquote(match[4]),
      userAgent: unquote(match[5]),
    };
  };
}
