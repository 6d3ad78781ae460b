import { File } from 'expo-file-system';
import type { PostFile } from './api';

export const postFile: PostFile = async (url, { file, onProgress }, options) => {
  const copy = new File(file.uri);
  try {
    return await copy.upload(url, {
      ...options,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / (totalBytes || 1)),
    });
  } finally {
    // The picker copied the file into the app's cache, and it may be large.
    if (copy.exists) copy.delete();
  }
};
