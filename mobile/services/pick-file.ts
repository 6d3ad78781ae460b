import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

type NoFile = 'cancelled' | 'tooLarge' | 'unreadable';

const contentOf = ({ file, uri }: DocumentPickerAsset): Blob => file ?? new File(uri);

/** Lets the user choose a file, and leaves it unread. Phones disagree on the type of a CSV file or a log. */
export async function chooseFile(maxBytes: number, type = ['*/*']): Promise<DocumentPickerAsset | NoFile> {
  try {
    const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
    if (!asset) return 'cancelled';
    return contentOf(asset).size > maxBytes ? 'tooLarge' : asset;
  } catch {
    return 'unreadable';
  }
}

export async function pickFile(maxBytes: number): Promise<PickedFile | NoFile> {
  const asset = await chooseFile(maxBytes);
  if (typeof asset === 'string') return asset;
  try {
    return { name: asset.name, bytes: await contentOf(asset).arrayBuffer() };
  } catch {
    return 'unreadable';
  }
}
