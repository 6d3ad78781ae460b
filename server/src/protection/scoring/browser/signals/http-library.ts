import { finding, type BrowserSignal } from '../finding';

const LIBRARIES = `curl libcurl PycURL Wget HTTPie aria2 python-requests python-urllib3? python-httpx Python aiohttp Scrapy
  Go-http-client go-resty fasthttp colly axios node-fetch node undici got Deno Bun okhttp Java-http-client Java
  Apache-HttpClient libwww-perl GuzzleHttp PHP Ruby Faraday rest-client reqwest Dart RestSharp PostmanRuntime insomnia`;
const LIBRARY = new RegExp(`^(${LIBRARIES.split(/\s+/).join('|')})(?=[/ ]|$)|PowerShell(?=/)`, 'i');

/** Only in a site's own log. An operator may well post a hit to the collector with such a library. */
export const httpLibrary: BrowserSignal = ({ userAgent, isLogged }) => {
  const tool = isLogged && LIBRARY.exec(userAgent)?.[0];
  return tool ? finding('http_library', 'proof', { tool }) : null;
};
