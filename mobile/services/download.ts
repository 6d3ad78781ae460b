const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function download(response: Response, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** In a browser. The address stays valid, so that the tab can be reloaded. A blocked tab becomes a download. */
export async function openInTab(response: Response, fileName: string): Promise<void> {
  if (!window.open(URL.createObjectURL(await response.clone().blob()))) await download(response, fileName);
}
