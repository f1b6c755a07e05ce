import {isStubStyle, type StubStyle} from '../../domain/sharing/catalogue';
import type {Diary} from '../Diary';
import {readRecords} from '../records/readRecords';

export async function readStubStyle(
  diary: Diary,
  concertId: string,
): Promise<StubStyle | null> {
  const [record] = await readRecords(diary.db, [concertId]);
  const style = record?.fields.stubStyle;
  return isStubStyle(style) ? style : null;
}

export function saveStubStyle(
  diary: Diary,
  concertId: string,
  stubStyle: StubStyle,
): Promise<void> {
  return diary.write(async change => {
    // Setting a field would bring back a show that another device has just deleted.
    if ((await change.read('concert', [concertId])).has(concertId)) {
      change.set('concert', concertId, {stubStyle});
    }
  });
}
