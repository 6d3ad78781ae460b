import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

async function download(response: Response, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** In a browser. The address stays valid, so that the tab can be reloaded. A blocked tab becomes a download. */
export async function openInTab(response: Response, fileName: string): Promise<void> {
  if (!window.open(URL.createObjectURL(await response.clone().blob()))) await download(response, fileName);
}

async function share(response: Response, fileName: string): Promise<void> {
  const file = new File(exportsFolder(), fileName);
  file.create({ intermediates: true, overwrite: true });
  await response.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType: response.headers.get('Content-Type')?.split(';')[0], dialogTitle: fileName });
}

/** Hands a file from the server to the user: by the share sheet on a phone, and as a download on the web. */
export const handOverFile = Platform.OS === 'web' ? download : share;

export function clearSharedFiles(): void {
  if (Platform.OS !== 'web' && exportsFolder().exists) exportsFolder().delete();
}
