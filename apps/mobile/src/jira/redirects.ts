import { Axios, type AxiosResponse } from 'axios';

// Phones report such a part of a host name in Punycode, which Expo's URL cannot write.
const INTERNATIONAL_LABEL = /[^./]*(?:xn--|[^ -~])[^./:]*/g;

function unescapeByte(escape: string): string {
  return String.fromCharCode(parseInt(escape.slice(1), 16));
}

/** Each platform spells an address in its own way. This is the same for all of them. */
function comparable(address: string): string {
  const { origin, pathname, searchParams } = new URL(address);
  const path = pathname.replace(/%[\da-f]{2}/gi, unescapeByte);
  return JSON.stringify([origin.replace(INTERNATIONAL_LABEL, ''), path, ...searchParams]);
}

/** XHR follows redirects whatever axios is told, and only `responseURL` shows that it did. */
export function isRedirected({ status, request, config }: AxiosResponse): boolean {
  if (status >= 300 && status < 400) return true;
  const { responseURL } = (request ?? {}) as { responseURL?: string };
  return !!responseURL && comparable(responseURL) !== comparable(new Axios({}).getUri(config));
}
