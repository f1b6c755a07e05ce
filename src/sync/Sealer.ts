import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {gunzipSync, gzipSync, strFromU8, strToU8} from 'fflate';
import type {SealedRecord} from '../../protocol/sync';
import type {DiaryRecord} from '../domain/records';
import type {Bytes, Cipher} from '../services/sync';
import {recordSchema} from '../storage/sync/recordSchema';
import type {Keys} from './recoveryCode';
import {SyncProblem} from './SyncProblem';

const KEY_BYTES = 16;

/**
 * Turns records and photos into what the server stores, and back. Each is sealed with its key as associated
 * data, so the server cannot pass one off as another.
 */
export class Sealer {
  private readonly cipher: Cipher;
  private readonly keys: Keys;

  constructor(cipher: Cipher, keys: Keys) {
    this.cipher = cipher;
    this.keys = keys;
  }

  async sealRecord(record: DiaryRecord): Promise<SealedRecord> {
    const key = this.hide(`record/${record.id}`);
    // Unlike bare deflate, gzip states its size, which spares fflate a 128 kB buffer for each record opened.
    const packed = gzipSync(strToU8(JSON.stringify(record)));
    return {key, sealed: base64.encode(await this.seal(key, packed))};
  }

  async openRecord({key, sealed}: SealedRecord): Promise<DiaryRecord> {
    try {
      const packed = await this.open(key, base64.decode(sealed) as Bytes);
      return recordSchema.parse(JSON.parse(strFromU8(gunzipSync(packed))));
    } catch {
      throw new SyncProblem('unreadable');
    }
  }

  photoKey(photoId: string): string {
    return this.hide(`photo/${photoId}`);
  }

  seal(key: string, plain: Bytes): Promise<Bytes> {
    return this.cipher.seal(this.keys.dataKey, plain, strToU8(key));
  }

  async open(key: string, sealed: Bytes): Promise<Bytes> {
    try {
      return await this.cipher.open(this.keys.dataKey, sealed, strToU8(key));
    } catch {
      throw new SyncProblem('unreadable');
    }
  }

  private hide(name: string): string {
    return bytesToHex(
      hmac(sha256, this.keys.idKey, strToU8(name)).subarray(0, KEY_BYTES),
    );
  }
}
