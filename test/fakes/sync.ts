import {webCipher, webRandomBytes} from '../../dev/standIns/webCipher';
import type {
  Http,
  HttpReply,
  HttpRequest,
  SecretStore,
  SyncServices,
} from '../../src/services/sync';

export class FakeSecretStore implements SecretStore {
  secret: string | null = null;

  read = async (): Promise<string | null> => this.secret;
  write = async (secret: string): Promise<void> => {
    this.secret = secret;
  };
  clear = async (): Promise<void> => {
    this.secret = null;
  };
}

/** Stands between a request and the server. `deliver` passes it on. */
export type Interference = (
  deliver: () => Promise<HttpReply>,
  request: HttpRequest & {route: string},
) => Promise<HttpReply>;

export const offline: Interference = async () => {
  throw new TypeError('Network request failed');
};

export const loseReply: Interference = async (deliver, request) => {
  await deliver();
  return offline(deliver, request);
};

export const neverAnswer: Interference = (_, {signal}) =>
  new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

export function answerWith(status: number): Interference {
  return async () => new Response('<html>', {status});
}

export interface ServerAddress {
  url: string;
  http: Http;
}

/** One device's keychain and its connection to a server. */
export class FakeSyncServices implements SyncServices {
  cipher = webCipher;
  randomBytes = webRandomBytes;
  secretStore = new FakeSecretStore();
  serverUrl: string | null;
  /** Each request so far, such as "GET /sync/pull". */
  routes: string[] = [];
  interference: Interference | null = null;
  private readonly server: ServerAddress;

  constructor(server: ServerAddress) {
    this.server = server;
    this.serverUrl = server.url;
  }

  http: Http = (url, request) => {
    const route = `${request.method} ${new URL(url).pathname}`;
    const deliver = (): Promise<HttpReply> => this.server.http(url, request);
    this.routes.push(route);
    return this.interference?.(deliver, {...request, route}) ?? deliver();
  };

  /** Interferes with one request whose route starts so, after letting `skip` of them pass. */
  once(start: string, interference: Interference, skip = 0): void {
    let seen = 0;
    this.interference = (deliver, request) => {
      seen += Number(request.route.startsWith(start));
      if (seen <= skip) {
        return deliver();
      }
      this.interference = null;
      return interference(deliver, request);
    };
  }
}
