// What the app needs for its first screen. Unlike the index, this loads without building every schema.
export { fillPath } from './route';
export { countDays, RANGES } from './rules/days';
export { severityOf } from './rules/health';
export { placeOfZone } from './rules/names';
export { allows, MEMBER_ROLES } from './rules/roles';

/** The Android channel that the app creates and the server sends to. */
export const PUSH_CHANNEL = 'alerts';

/** The app's screen on which a server is chosen. */
export const SERVER_PAGE = '/server';
/** Names the chosen server to the one that serves the web app, for the page's content policy. */
export const SERVER_COOKIE = 'clickweir-server';
