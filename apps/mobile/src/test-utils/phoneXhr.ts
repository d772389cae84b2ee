import { URL } from 'node:url';

import type { Request } from '../stand-in/http';
import type { StandIn } from '../stand-in/standIn';

/**
 * An XMLHttpRequest over the stand-in that treats a redirect as iOS does: it follows it with a GET,
 * drops the token, and tells only through `responseURL`.
 */
export function phoneXhr(exchange: StandIn['exchange'], { keepsToken = false } = {}) {
  return class {
    request = { method: '', url: '', headers: {} as Record<string, string> };
    replyHeaders: Record<string, string> = {};
    onloadend: (() => void) | null = null;
    onerror: ((event: object) => void) | null = null;

    open(method: string, url: string) {
      Object.assign(this.request, { method, url });
    }
    setRequestHeader(name: string, value: string) {
      this.request.headers[name.toLowerCase()] = value;
    }
    getAllResponseHeaders() {
      return Object.entries(this.replyHeaders)
        .map((header) => header.join(': '))
        .join('\r\n');
    }
    addEventListener() {}
    removeEventListener() {}
    abort() {}
    send(body: string | null) {
      void this.follow({ ...this.request, body: body ?? undefined });
    }

    async follow(request: Request): Promise<void> {
      const reply = await exchange(request);
      if (!reply) return this.onerror?.({});
      const { location } = reply.headers;
      if (location) {
        return this.follow({
          method: 'GET',
          url: location,
          headers: keepsToken ? request.headers : {},
        });
      }
      this.replyHeaders = reply.headers;
      // Like a phone, it reports the address in a spelling of its own.
      const responseURL = new URL(request.url).href.replaceAll('%28', '(').replaceAll(',', '%2C');
      Object.assign(this, { status: reply.status, responseText: reply.body, responseURL });
      this.onloadend?.();
    }
  };
}
