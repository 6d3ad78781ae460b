import { CHROME } from './hits';

export interface LoggedChoices {
  at: Date;
  ip: string;
  target: string;
  method?: string;
  status?: number;
  referrer?: string;
  userAgent?: string;
}

/** One line in the combined format, without its line break. */
export function combinedLine(choices: LoggedChoices): string {
  const { at, ip, target, method = 'GET', status = 200, referrer = '-', userAgent = CHROME } = choices;
  const [, day, month, year, time] = at.toUTCString().split(' ');
  const [request, from, browser] = [`${method} ${target} HTTP/1.1`, referrer, userAgent].map((text) =>
    JSON.stringify(text),
  );
  return `${ip} - - [${day}/${month}/${year}:${time} +0000] ${request} ${status} 5120 ${from} ${browser}`;
}
