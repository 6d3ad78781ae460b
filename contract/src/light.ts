// The functions that the app uses. Unlike the index, this loads no schema, and nothing that it names may import one.
export { fillPath } from './route';
export { covers, networkHolds, parseBlockValue, rangeAround } from './rules/block-values';
export { chosenCampaignIds, mergeChoice } from './rules/choices';
export { spanError } from './rules/days';
export { severityOf } from './rules/health';
export { networkName, placementName, placeOfZone, sortByName } from './rules/names';
export { planIncludes } from './rules/plans';
export { isNamedProxy } from './rules/proxies';
export { canonicalTimeZone, dayOf, spanOfRange, startOfDay, wallClock } from './rules/ranges';
export { percentage } from './rules/rates';
export { serverRecipe } from './rules/recipes';
export { allows } from './rules/roles';
export { fieldErrorsOf } from './rules/schema-errors';
export { parseServerAddress } from './rules/server-address';

/** The Android channel that the app creates and the server sends to. */
export const PUSH_CHANNEL = 'alerts';

/** The app's screen on which a server is chosen. */
export const SERVER_PAGE = '/server';
/** Names the chosen server to the one that serves the web app, for the page's content policy. */
export const SERVER_COOKIE = 'clickweir-server';
