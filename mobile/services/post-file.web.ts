import type { PostFile } from './api';

/** Unlike `fetch`, XMLHttpRequest reports an upload's progress. */
export const postFile: PostFile = (url, { file, onProgress }, { headers, signal }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / (total || 1));
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload got no answer.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(file.file);
  });
