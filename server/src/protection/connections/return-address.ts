import { splitList, type Settings } from '../../core/settings';

type Addresses = Pick<Settings, 'APP_URL' | 'PUBLIC_URL' | 'APP_RETURN_URLS'>;

/** An entry without a host, such as `clickweir://`, stands for its whole scheme. */
function covers(entry: URL, address: URL): boolean {
  if (entry.protocol !== address.protocol) return false;
  const folder = entry.pathname.replace(/\/?$/, '/');
  return entry.host === '' || (entry.host === address.host && `${address.pathname}/`.startsWith(folder));
}

/** Whether a claim may be sent there. */
export function isAllowedReturnAddress({ APP_URL, PUBLIC_URL, APP_RETURN_URLS }: Addresses, text: string): boolean {
  if (!URL.canParse(text)) return false;
  const address = new URL(text);
  if (address.username || address.password) return false;
  const origins = [APP_URL, PUBLIC_URL].map((url) => new URL(url).origin);
  return [...origins, ...splitList(APP_RETURN_URLS)].some(
    (entry) => URL.canParse(entry) && covers(new URL(entry), address),
  );
}
