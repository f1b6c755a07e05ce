import {compact} from 'es-toolkit/array';
import {yearOf, type ConcertDate} from '../dates';

/** What the diary knows of an act, apart from the festival being planned. */
export interface ActHistory {
  timesSeen: number;
  isOnBucketList: boolean;
  /** The headliner and date of the first show that they were seen to open. */
  openedFor: string | null;
  openedOn: ConcertDate | null;
}

export function historyNotes({
  timesSeen,
  isOnBucketList,
  openedFor,
  openedOn,
}: ActHistory): string[] {
  return compact([
    isOnBucketList && 'On your bucket list',
    timesSeen > 0 &&
      `Seen ${['once', 'twice'][timesSeen - 1] ?? `${timesSeen} times`}`,
    openedFor && openedOn && `Opened for ${openedFor} in ${yearOf(openedOn)}`,
  ]);
}
