import {sum} from 'es-toolkit/math';
import {randomBytes} from 'node:crypto';
import {cursorOf, placeOf} from '../../../protocol/cursor';
import {MAX_PHOTO_BYTES, PHOTO_SHARE_OF_QUOTA} from '../../../protocol/limits';
import {REFUSALS, type ServerRefusal} from '../../../protocol/refusals';
import {
  countThatFit,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '../../../protocol/sync';
import type {Bytes} from '../../../src/services/sync';

export class Refused extends Error {
  readonly refusal: ServerRefusal;

  constructor(refusal: ServerRefusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

/** What the stand-in server holds for one identity. */
export class MemoryIdentity {
  records = new Map<string, {position: number; sealed: string}>();
  photos = new Map<string, Bytes>();
  private marks: string[] = [];
  private position = 0;
  private readonly quotaBytes: number;

  constructor(quotaBytes: number) {
    this.quotaBytes = quotaBytes;
  }

  copy(): MemoryIdentity {
    return Object.assign(new MemoryIdentity(this.quotaBytes), this, {
      records: new Map(this.records),
      photos: new Map(this.photos),
      marks: [...this.marks],
    });
  }

  push({cursor, records}: PushRequest): PushReply {
    if (countThatFit(records) < records.length) {
      throw new Refused(REFUSALS.pageTooLarge);
    }
    if (this.positionOf(cursor) < this.position) {
      throw new Refused(REFUSALS.behind);
    }
    const added = records.map(
      ({key, sealed}) => sizeOf(sealed) - sizeOf(this.records.get(key)?.sealed),
    );
    this.makeRoom(sum(added), 1);

    for (const {key, sealed} of records) {
      this.position += 1;
      // Deleting first keeps the map in order of position.
      this.records.delete(key);
      this.records.set(key, {position: this.position, sealed});
    }
    this.marks.push(randomBytes(8).toString('hex'));
    return {cursor: this.cursorAt(this.position)};
  }

  pull({since, limit}: PullQuery): PullReply {
    const after = this.positionOf(since);
    const newer = [...this.records]
      .map(([key, record]) => ({key, ...record}))
      .filter(({position}) => position > after);
    const page = newer.slice(0, Math.min(limit, countThatFit(newer)));
    const position = page.at(-1)?.position ?? after;
    return {
      records: page.map(({key, sealed}) => ({key, sealed})),
      cursor: this.cursorAt(position),
      remaining: this.position - position,
    };
  }

  getPhoto(key: string): Bytes {
    const photo = this.photos.get(key);
    if (!photo) {
      throw new Refused(REFUSALS.unknownPhoto);
    }
    return photo;
  }

  putPhoto(key: string, body: string | Bytes | undefined): void {
    if (typeof body === 'string' || !body?.length) {
      throw new Refused(REFUSALS.notBytes);
    }
    if (body.length > MAX_PHOTO_BYTES) {
      throw new Refused(REFUSALS.photoTooLarge);
    }
    this.makeRoom(
      body.length - sizeOf(this.photos.get(key)),
      PHOTO_SHARE_OF_QUOTA,
    );
    this.photos.set(key, body);
  }

  private cursorAt(position: number): string {
    return cursorOf({position, mark: this.marks.at(-1) ?? null});
  }

  private positionOf(cursor: string): number {
    const {position, mark} = placeOf(cursor);
    if (
      (mark !== null && !this.marks.includes(mark)) ||
      position > this.position
    ) {
      throw new Refused(REFUSALS.unknownCursor);
    }
    return position;
  }

  private makeRoom(added: number, shareOfQuota: number): void {
    const held = [
      ...[...this.records.values()].map(({sealed}) => sealed),
      ...this.photos.values(),
    ];
    if (
      added > 0 &&
      sum(held.map(sizeOf)) + added > this.quotaBytes * shareOfQuota
    ) {
      throw new Refused(REFUSALS.quotaFull);
    }
  }
}

function sizeOf(sealed: string | Bytes = ''): number {
  return Buffer.byteLength(sealed, 'base64');
}
