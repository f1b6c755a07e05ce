import {createHash} from 'node:crypto';

/** Tokens and join secrets are too random to guess, so a slow or salted hash would add nothing. */
export function hashOf(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
