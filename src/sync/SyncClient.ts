import {tokenReplySchema} from '../../protocol/identities';
import {mediaListSchema, type MediaList} from '../../protocol/media';
import {
  pullReplySchema,
  pushReplySchema,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '../../protocol/sync';
import type {Bytes} from '../services/sync';
import {asDone, asJson, callServer, type Connection} from './callServer';

/** A photo cannot be split as a page can, and on a weak signal would never arrive in the usual 10 s. */
const PHOTO_TIMEOUT_MS = 60_000;

/** The server's routes, as docs/server.md lists them. */
export class SyncClient {
  private readonly connection: Connection;

  constructor(connection: Connection) {
    this.connection = connection;
  }

  createIdentity(joinSecret: string): Promise<string> {
    return this.requestToken('/identities', joinSecret);
  }

  addDevice(joinSecret: string): Promise<string> {
    return this.requestToken('/devices', joinSecret);
  }

  removeDevice(): Promise<void> {
    return this.remove('/devices/current');
  }

  removeIdentity(): Promise<void> {
    return this.remove('/identities/current');
  }

  push(page: PushRequest): Promise<PushReply> {
    return callServer(this.connection, {
      method: 'POST',
      path: '/sync/push',
      body: JSON.stringify(page),
      read: asJson(pushReplySchema),
    });
  }

  pull({since, limit}: PullQuery): Promise<PullReply> {
    return callServer(this.connection, {
      method: 'GET',
      path: `/sync/pull?since=${since}&limit=${limit}`,
      read: asJson(pullReplySchema),
    });
  }

  listPhotos(): Promise<MediaList> {
    return callServer(this.connection, {
      method: 'GET',
      path: '/media',
      read: asJson(mediaListSchema),
    });
  }

  putPhoto(key: string, sealed: Bytes): Promise<void> {
    return callServer(this.connection, {
      method: 'PUT',
      path: `/media/${key}`,
      body: sealed,
      read: asDone,
      timeoutMs: PHOTO_TIMEOUT_MS,
    });
  }

  getPhoto(key: string): Promise<Bytes> {
    return callServer(this.connection, {
      method: 'GET',
      path: `/media/${key}`,
      read: async reply => new Uint8Array(await reply.arrayBuffer()),
      timeoutMs: PHOTO_TIMEOUT_MS,
    });
  }

  removePhoto(key: string): Promise<void> {
    return this.remove(`/media/${key}`);
  }

  private async requestToken(
    path: string,
    joinSecret: string,
  ): Promise<string> {
    const {token} = await callServer(this.connection, {
      method: 'POST',
      path,
      body: JSON.stringify({joinSecret}),
      read: asJson(tokenReplySchema),
    });
    return token;
  }

  private remove(path: string): Promise<void> {
    return callServer(this.connection, {method: 'DELETE', path, read: asDone});
  }
}
