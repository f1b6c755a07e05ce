import {REFUSALS} from '../../../protocol/refusals';
import {
  aKey,
  aRecord,
  describeBothServers,
  manyRecords,
  MEGABYTE,
  QUOTA_MB,
  signUp,
} from '../../../test/servers';

describeBothServers(server => {
  let device;
  beforeEach(async () => {
    device = await signUp(server);
  });

  test('a pull with no cursor starts from the beginning', async () => {
    const records = [aRecord(1), aRecord(2), aRecord(3000)];
    const {cursor} = (await device.push(records)).body;

    expect((await device.pull('')).body).toEqual({
      records,
      cursor,
      remaining: 0,
    });
  });

  test('a pull gives only what was pushed since its cursor', async () => {
    const {cursor} = (await device.push([aRecord()])).body;
    const later = aRecord();
    await device.push([later], cursor);

    expect((await device.pull(cursor)).body.records).toEqual([later]);
  });

  test('a record pushed again replaces the old one and moves to the end', async () => {
    const [first, second] = manyRecords(2);
    const {cursor} = (await device.push([first, second])).body;
    const edited = aRecord(30, first.key);

    await device.push([edited], cursor);

    expect((await device.pull()).body.records).toEqual([second, edited]);
  });

  test('a device that has not pulled everything may not push', async () => {
    await device.push(manyRecords(2));
    const {cursor} = (await device.pull('0&limit=1')).body;

    expect((await device.push([aRecord()], cursor)).body).toEqual(
      REFUSALS.behind,
    );
    expect((await device.pull()).body.records).toHaveLength(2);
  });

  test('of many pushes from one cursor, exactly one is accepted', async () => {
    const replies = await Promise.all(
      manyRecords(20).map(record => device.push([record])),
    );

    expect(replies.map(({status}) => status).sort()).toEqual([
      200,
      ...Array(19).fill(409),
    ]);
  });

  test('a cursor with a mark that the server never made is gone', async () => {
    await device.push([aRecord()]);
    const cursor = '1.0123456789abcdef';

    expect((await device.pull(cursor)).body).toEqual(REFUSALS.unknownCursor);
    expect((await device.push([aRecord()], cursor)).body).toEqual(
      REFUSALS.unknownCursor,
    );
  });

  test('a page ends at 500 records, and the next carries on', async () => {
    const records = manyRecords(503);
    const {cursor} = (await device.push(records.slice(0, 500))).body;
    await device.push(records.slice(500), cursor);

    const first = (await device.pull()).body;
    const second = (await device.pull(first.cursor)).body;

    expect([first.remaining, second.remaining]).toEqual([3, 0]);
    expect([...first.records, ...second.records]).toEqual(records);
  });

  test('nothing remains after the last page, though records were replaced', async () => {
    const records = manyRecords(3);
    const {cursor} = (await device.push(records)).body;
    await device.push(records.slice(1), cursor);

    expect((await device.pull()).body.remaining).toBe(0);
  });

  test('a page ends at 1 MB', async () => {
    const {cursor} = (await device.push(manyRecords(2, 400_000))).body;
    await device.push(manyRecords(2, 400_000), cursor);

    expect((await device.pull()).body.remaining).toBe(2);
  });

  test.each([
    ['501 records', 501, 30],
    ['just over 1 MB', 1, MEGABYTE + 1],
    ['4 MB', 4, MEGABYTE],
  ])('a push of %s is refused', async (_, count, bytes) => {
    expect((await device.push(manyRecords(count, bytes))).body).toEqual(
      REFUSALS.pageTooLarge,
    );
  });

  test('the push that would pass the quota is refused, and stores nothing', async () => {
    let cursor = '0';
    for (let page = 0; page < QUOTA_MB; page += 1) {
      ({cursor} = (await device.push([aRecord(MEGABYTE - 1000)], cursor)).body);
    }

    expect((await device.push([aRecord(100_000)], cursor)).body).toEqual(
      REFUSALS.quotaFull,
    );
    expect((await device.pull(cursor)).body).toEqual({
      records: [],
      cursor,
      remaining: 0,
    });
  });

  test('a record counts towards the quota once, however often it is replaced', async () => {
    const key = aKey();
    let reply = {body: {cursor: '0'}};
    for (let edit = 0; edit < QUOTA_MB + 2; edit += 1) {
      reply = await device.push(
        [aRecord(MEGABYTE - 1000, key)],
        reply.body.cursor,
      );
    }

    expect(reply.status).toBe(200);
  });

  const twice = aRecord();
  test.each([
    [
      'records.0.sealed: Expected base64.',
      [{key: aKey(), sealed: 'not base64!'}],
    ],
    ['records.0.key: Expected 32 hex digits.', [aRecord(30, 'Radiohead')]],
    ['records: A key appears twice.', [twice, twice]],
  ])('a malformed push is told “%s”', async (message, records) => {
    expect((await device.push(records)).body).toMatchObject({
      statusCode: 400,
      message,
    });
  });

  test('a malformed cursor is refused by name', async () => {
    expect((await device.pull('yesterday')).body.message).toBe(
      'since: That is not a cursor.',
    );
  });
});
