import type {ZodType} from 'zod';
import {PHOTO_CONTENT_TYPE} from '../../protocol/media';
import {REFUSALS, refusalSchema} from '../../protocol/refusals';
import type {HttpReply, HttpRequest, SyncServices} from '../services/sync';
import {SyncProblem, type ProblemReason} from './SyncProblem';

const TIMEOUT_MS = 10_000;

const REASONS: Record<number, ProblemReason> = {
  [REFUSALS.unknownToken.statusCode]: 'signedOut',
  [REFUSALS.pageTooLarge.statusCode]: 'tooLarge',
  [REFUSALS.quotaFull.statusCode]: 'quotaFull',
};

export interface Connection extends Pick<SyncServices, 'http' | 'serverUrl'> {
  token?: string;
  /** Ends the call in flight, and refuses any more. */
  signal?: AbortSignal;
}

export interface Call<Result> extends Pick<HttpRequest, 'method' | 'body'> {
  path: string;
  read(reply: HttpReply): Promise<Result>;
  timeoutMs?: number;
}

export function asJson<Result>(schema: ZodType<Result>): Call<Result>['read'] {
  return async reply => schema.parse(await reply.json());
}

/** Insists on 204, since a Wi-Fi sign-in page answers 200 to anything. */
export async function asDone({status}: HttpReply): Promise<void> {
  if (status !== 204) {
    throw new SyncProblem('unreachable');
  }
}

async function problemIn(reply: HttpReply): Promise<SyncProblem> {
  const {data} = refusalSchema.safeParse(await reply.json().catch(() => null));
  return new SyncProblem(REASONS[reply.status] ?? 'serverTrouble', data?.code);
}

/** Makes one request. However that fails, it rejects with a `SyncProblem`. */
export async function callServer<Result>(
  {http, serverUrl, token, signal}: Connection,
  {method, path, body, read, timeoutMs = TIMEOUT_MS}: Call<Result>,
): Promise<Result> {
  if (serverUrl === null) {
    throw new SyncProblem('noServer');
  }
  if (signal?.aborted) {
    throw new SyncProblem('unreachable');
  }
  const headers: Record<string, string> = {};
  if (token) {
    headers.authorization = `Bearer ${token}`;
  }
  if (body) {
    headers['content-type'] =
      typeof body === 'string' ? 'application/json' : PHOTO_CONTENT_TYPE;
  }

  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    const reply = await http(serverUrl + path, {
      method,
      headers,
      body,
      signal: request.signal,
    });
    if (reply.status >= 300) {
      throw await problemIn(reply);
    }
    return await read(reply);
  } catch (error) {
    throw error instanceof SyncProblem
      ? error
      : new SyncProblem(request.signal.aborted ? 'slow' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
