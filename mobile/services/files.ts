import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** Hands a file from the server to the user: by the share sheet on a phone, and as a download on the web. */
export async function handOverFile(response: Response, fileName: string): Promise<void> {
  const file = new File(exportsFolder(), fileName);
  file.create({ intermediates: true, overwrite: true });
  await response.body?.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType: response.headers.get('Content-Type')?.split(';')[0], dialogTitle: fileName });
}

export function clearSharedFiles(): void {
  if (exportsFolder().exists) exportsFolder().delete();
}
