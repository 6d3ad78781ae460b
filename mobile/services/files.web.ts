export { download as handOverFile } from './download';

/** A download is the user's own file, so the app has none to clear. */
export const clearSharedFiles = (): void => undefined;
