/** The advertiser's own rules. Rehearsal applies the same three to stored clicks, in SQL, and a test holds both equal. */
import { reason, type Signal } from '../evidence';
import type { ClickHistory } from '../history/click-history';
import { within } from './timing';

const BROKEN_RULE = 100;

/** Counts by device, and by address unless a whole network's customers share it. */
const clickLimit: Signal = ({ rules, own, histories, sharedNetwork }) => {
  if (!rules.clickLimit) return null;
  const { clicks: limit, hours } = rules.clickLimit;
  const earlier = (clickHistory?: ClickHistory): ClickHistory['records'] =>
    within(clickHistory?.records ?? [], own, hours).filter(({ serial }) => serial < own.serial);
  const atAddress = earlier(histories.address).filter(({ device }) => !sharedNetwork || device === own.device);
  const clicks = 1 + Math.max(earlier(histories.device).length, atAddress.length);
  return clicks > limit ? reason('rule_click_limit', BROKEN_RULE, { clicks, hours, limit }) : null;
};

const countriesServed: Signal = ({ rules, network: { country } }) =>
  rules.countries && country && !rules.countries.includes(country)
    ? reason('rule_country', BROKEN_RULE, { country })
    : null;

const vpnIsFake: Signal = ({ rules, network }) =>
  rules.vpnIsFake && network.flags.vpn ? reason('rule_vpn', BROKEN_RULE) : null;

export const RULES = [clickLimit, countriesServed, vpnIsFake];
