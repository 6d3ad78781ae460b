/** AWS's Application and Classic Load Balancers. */
import { QUOTED, readRequestLine, unquote, type LineParser } from './request';
import { readIsoTime } from './time';

const FIELDS = new RegExp(
  String.raw`^(?:[a-z\d]+ )?(\d{4}-\S+Z) \S+ (\S+):\d+ (?:\S+ ){4}(\d{3}|-) (?:\S+ ){3}${QUOTED} ${QUOTED}`,
);

export const parseLoadBalancerLine: LineParser = (line) => {
  const [, time, peer = '', status, request, userAgent] = FIELDS.exec(line) ?? [];
  if (!time) return null;
  const [method, target] = readRequestLine(unquote(request));
  return {
    at: readIsoTime(time),
    peer,
    forwardedFor: '',
    host: '',
    method,
    target,
    status: Number(status) || 0,
    referrer: '',
    userAgent: unquote(userAgent),
  };
};
