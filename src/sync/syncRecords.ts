import {chunk} from 'es-toolkit/array';
import {START_CURSOR} from '../../protocol/cursor';
import {REFUSALS} from '../../protocol/refusals';
import {countThatFit} from '../../protocol/sync';
import {catchUpTicks} from '../storage/plans/ticks';
import {readLink, stageFreshLink} from '../storage/sync/link';
import {acknowledge, countOutbox, readOutbox} from '../storage/sync/outbox';
import {clearExpired} from '../storage/sync/recentlyDeleted';
import {Arrivals} from './Arrivals';
import type {Run} from './Run';
import {isRefusedAs, SyncProblem} from './SyncProblem';

/** How often one sync starts over, before it leaves the rest to a retry. */
const MAX_ROUNDS = 8;
const RECORDS_PER_SLICE = 25;

/** Pulls everything, then pushes the outbox. Says whether any record arrived. */
export async function syncRecords(run: Run): Promise<boolean> {
  let hasReceived = false;
  for (let round = 1; round <= MAX_ROUNDS; round += 1) {
    try {
      const {cursor, count} = await pull(run);
      hasReceived ||= count > 0;
      // Only after the pull, which may bring back a show whose photo is on this device alone.
      await clearExpired(run.diary);
      await push(run, cursor);
      return hasReceived;
    } catch (error) {
      if (isRefusedAs(REFUSALS.unknownCursor, error)) {
        // The server was restored from a backup, and may lack anything that it once acknowledged.
        await run.diary.write(stageFreshLink);
      } else if (!isRefusedAs(REFUSALS.behind, error)) {
        throw error;
      }
    }
  }
  throw new SyncProblem('serverTrouble');
}

async function pull({
  diary,
  client,
  sealer,
  pageSize,
  signal,
  report,
}: Run): Promise<{cursor: string; count: number}> {
  const arrivals = new Arrivals(diary);
  let cursor = (await readLink(diary.db))?.cursor ?? START_CURSOR;
  let count = 0;
  let remaining: number;
  try {
    do {
      const page = await client.pull({since: cursor, limit: pageSize});
      if (page.records.length === 0) {
        break;
      }
      const records = await mapThroughCipher(page.records, record =>
        sealer.openRecord(record),
      );
      ({cursor, remaining} = page);
      count += records.length;
      report({step: 'receiving', done: count, total: count + remaining});
      await arrivals.add(records, cursor);
    } while (remaining > 0);
  } catch (error) {
    // What came before need not be fetched again, unless the user is waiting for sync to stop.
    if (!signal.aborted) {
      await arrivals.store();
    }
    throw error;
  }
  await arrivals.store();
  if (count > 0) {
    // A show from one device may meet a goal from another.
    await catchUpTicks(diary);
  }
  return {cursor, count};
}

async function push(
  {diary, client, sealer, pageSize, report}: Run,
  pulledTo: string,
): Promise<void> {
  let cursor = pulledTo;
  let done = 0;
  let entries = await readOutbox(diary.db, pageSize);
  while (entries.length > 0) {
    report({
      step: 'sending',
      done,
      total: done + (await countOutbox(diary.db)),
    });
    const sealed = await mapThroughCipher(entries, ({record}) =>
      sealer.sealRecord(record),
    );
    const records = sealed.slice(0, countThatFit(sealed));
    const lastSent = entries[records.length - 1];
    if (!lastSent) {
      throw new SyncProblem('tooLarge');
    }
    ({cursor} = await client.push({cursor, records}));
    await acknowledge(diary, lastSent.revision, cursor);
    done += records.length;
    entries = await readOutbox(diary.db, pageSize);
  }
}

/** Compressing runs on the thread that answers touches, which is free again while each slice is with the cipher. */
async function mapThroughCipher<Item, Result>(
  items: Item[],
  convert: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const slice of chunk(items, RECORDS_PER_SLICE)) {
    results.push(...(await Promise.all(slice.map(convert))));
  }
  return results;
}
