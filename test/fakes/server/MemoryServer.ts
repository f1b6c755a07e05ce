import {distance} from 'fastest-levenshtein';
import {randomUUID} from 'node:crypto';
import {ZodError} from 'zod';
import {artistQuerySchema, type ArtistMatch} from '../../../protocol/artists';
import {joinRequestSchema} from '../../../protocol/identities';
import {malformed, REFUSALS} from '../../../protocol/refusals';
import {
  keySchema,
  pullQuerySchema,
  pushRequestSchema,
} from '../../../protocol/sync';
import {matchKey} from '../../../src/domain/names';
import type {Http, HttpRequest} from '../../../src/services/sync';
import {MemoryIdentity, Refused} from './MemoryIdentity';

const ARTISTS = ['Björk', 'Radiohead', 'The National', 'Wolf Alice'];

const done = (): Response => new Response(null, {status: 204});

/** The server in memory, reached through `http`. The contract tests hold it to the real one's behaviour. */
export class MemoryServer {
  readonly url = 'https://sync.test';
  /** By join secret. */
  identities = new Map<string, MemoryIdentity>();
  /** The join secret that each token was issued for. */
  private tokens = new Map<string, string>();
  private readonly quotaBytes: number;

  constructor(quotaBytes = Infinity) {
    this.quotaBytes = quotaBytes;
  }

  http: Http = async (url, request) => {
    try {
      return this.answer(new URL(url), request);
    } catch (error) {
      if (!(error instanceof Refused || error instanceof ZodError)) {
        throw error;
      }
      const refusal =
        error instanceof Refused ? error.refusal : malformed(error);
      return Response.json(refusal, {status: refusal.statusCode});
    }
  };

  /** Gives what restores the server to this moment. */
  backUp(): () => void {
    const copyOf = (
      identities: Map<string, MemoryIdentity>,
    ): Map<string, MemoryIdentity> =>
      new Map(
        [...identities].map(([secret, identity]) => [secret, identity.copy()]),
      );
    const identities = copyOf(this.identities);
    const tokens = [...this.tokens];
    return () => {
      this.identities = copyOf(identities);
      this.tokens = new Map(tokens);
    };
  }

  private answer(
    {pathname, searchParams}: URL,
    {method, headers, body}: HttpRequest,
  ): Response {
    const route = `${method} ${pathname.replace(/^\/media\/.+/, '/media/:id')}`;
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    const query = Object.fromEntries(searchParams);
    const json = (): unknown => JSON.parse(String(body));
    const photoKey = (): string => keySchema.parse(pathname.split('/')[2]);

    switch (route) {
      case 'GET /health':
        return Response.json({status: 'ok'});
      case 'GET /artists':
        return Response.json(findArtists(artistQuerySchema.parse(query).q));
      case 'POST /identities':
        return this.create(joinRequestSchema.parse(json()).joinSecret);
      case 'POST /devices':
        return this.join(joinRequestSchema.parse(json()).joinSecret);
    }

    const secret = this.tokens.get(token) ?? '';
    const identity = this.identities.get(secret);
    if (!identity) {
      throw new Refused(REFUSALS.unknownToken);
    }
    switch (route) {
      case 'DELETE /devices/current':
        this.tokens.delete(token);
        return done();
      case 'DELETE /identities/current':
        this.identities.delete(secret);
        this.tokens = new Map(
          [...this.tokens].filter(([, owner]) => owner !== secret),
        );
        return done();
      case 'POST /sync/push':
        return Response.json(identity.push(pushRequestSchema.parse(json())));
      case 'GET /sync/pull':
        return Response.json(identity.pull(pullQuerySchema.parse(query)));
      case 'GET /media':
        return Response.json({ids: [...identity.photos.keys()]});
      case 'GET /media/:id':
        return new Response(identity.getPhoto(photoKey()));
      case 'PUT /media/:id':
        identity.putPhoto(photoKey(), body);
        return done();
      case 'DELETE /media/:id':
        identity.photos.delete(photoKey());
        return done();
      default:
        return new Response(null, {status: 404});
    }
  }

  private create(secret: string): Response {
    this.identities.set(
      secret,
      this.identities.get(secret) ?? new MemoryIdentity(this.quotaBytes),
    );
    return this.join(secret);
  }

  private join(secret: string): Response {
    if (!this.identities.has(secret)) {
      throw new Refused(REFUSALS.unknownCode);
    }
    const token = randomUUID();
    this.tokens.set(token, secret);
    return Response.json({token}, {status: 201});
  }
}

function findArtists(text: string): ArtistMatch[] {
  const key = matchKey(text);
  return ARTISTS.map(name => ({
    id: matchKey(name),
    name,
    imageUrl: null,
  })).filter(({id}) => ` ${id}`.includes(` ${key}`) || distance(id, key) <= 2);
}
