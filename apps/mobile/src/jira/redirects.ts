import { Axios, type AxiosResponse } from 'axios';

/** Each platform escapes an address in its own way, so addresses are compared unescaped. */
function unescaped(address: string): string {
  const { origin, pathname, searchParams } = new URL(address);
  return JSON.stringify([origin, pathname.replace(/%[\da-f]{2}/gi, unescapeByte), ...searchParams]);
}

function unescapeByte(escape: string): string {
  return String.fromCharCode(parseInt(escape.slice(1), 16));
}

/** XHR follows redirects whatever axios is told, and only `responseURL` shows that it did. */
export function isRedirected({ status, request, config }: AxiosResponse): boolean {
  if (status >= 300 && status < 400) return true;
  const { responseURL } = (request ?? {}) as { responseURL?: string };
  return !!responseURL && unescaped(responseURL) !== unescaped(new Axios({}).getUri(config));
}
