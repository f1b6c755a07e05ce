import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {base32crockford} from '@scure/base';
import {chunk} from 'es-toolkit/array';
import {Refusal} from '../domain/Refusal';
import type {Bytes, SyncServices} from '../services/sync';

// 128 random bits and a 32-bit checksum, in Crockford's base 32, which has no look-alike letters.
const SEED_BYTES = 16;
const CHECKSUM_BYTES = 4;
const CODE_LENGTH = 32;
const GROUP_LENGTH = 4;

export interface Keys {
  /** Proves to the server that a device has the code. Nothing else here leaves the device. */
  joinSecret: string;
  dataKey: Bytes;
  idKey: Bytes;
}

export function makeRecoveryCode({
  randomBytes,
}: Pick<SyncServices, 'randomBytes'>): string {
  return codeOf(randomBytes(SEED_BYTES));
}

/** The code as it is shown, however it was typed or pasted. A mistyped one is refused. */
export function tidyRecoveryCode(typed: string): string {
  return codeOf(seedOf(typed));
}

export function keysFrom(code: string): Keys {
  const seed = seedOf(code);
  const derive = (purpose: string): Bytes =>
    hkdf(sha256, seed, undefined, utf8ToBytes(`loud-years/1/${purpose}`), 32);
  return {
    joinSecret: bytesToHex(derive('join')),
    dataKey: derive('data'),
    idKey: derive('ids'),
  };
}

function lettersOf(seed: Uint8Array): string {
  return base32crockford.encode(
    concatBytes(seed, sha256(seed).subarray(0, CHECKSUM_BYTES)),
  );
}

function codeOf(seed: Uint8Array): string {
  return chunk([...lettersOf(seed)], GROUP_LENGTH)
    .map(group => group.join(''))
    .join('-');
}

function seedOf(typed: string): Uint8Array {
  const letters = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (letters.length !== CODE_LENGTH) {
    throw new Refusal(
      'invalid',
      `A recovery code has ${CODE_LENGTH} letters and digits. This has ${letters.length}.`,
    );
  }
  const stray = letters.match(/[^0-9A-TV-Z]/u);
  if (stray) {
    throw new Refusal(
      'invalid',
      `A recovery code never has “${stray[0]}” in it.`,
    );
  }
  const seed = base32crockford.decode(letters).subarray(0, SEED_BYTES);
  if (lettersOf(seed) !== letters) {
    throw new Refusal(
      'invalid',
      'That code has a typo. Check each group and try again.',
    );
  }
  return seed;
}
