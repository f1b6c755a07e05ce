import {REFUSALS} from '../../../protocol/refusals';
import {
  aKey,
  aRecord,
  aSecret,
  callerOf,
  describeBothServers,
  signUp,
} from '../../../test/servers';

describeBothServers(server => {
  test('a device that joins with the secret gets its own token for the same records', async () => {
    const first = await signUp(server);
    const record = aRecord();
    await first.push([record]);

    const second = await first.addDevice();

    expect(second.token).not.toBe(first.token);
    expect((await second.pull()).body.records).toEqual([record]);
  });

  test('making an identity again keeps its records', async () => {
    const first = await signUp(server);
    await first.push([aRecord()]);

    const again = await signUp(server, first.joinSecret);

    expect((await again.pull()).body.records).toHaveLength(1);
  });

  test('an unknown secret joins nothing', async () => {
    const {body} = await callerOf(server).call('POST /devices', {
      joinSecret: aSecret(),
    });

    expect(body).toEqual(REFUSALS.unknownCode);
  });

  test('a malformed secret is refused by name', async () => {
    const {status, body} = await callerOf(server).call('POST /identities', {
      joinSecret: 'short',
    });

    expect([status, body.message]).toEqual([
      400,
      'joinSecret: Expected 64 hex digits.',
    ]);
  });

  test.each([
    'POST /sync/push',
    'GET /sync/pull',
    'GET /media',
    'GET /media/:id',
    'PUT /media/:id',
    'DELETE /media/:id',
    'DELETE /devices/current',
    'DELETE /identities/current',
  ])('%s needs a token that was issued', async pattern => {
    const route = pattern.replace(':id', aKey());

    expect((await callerOf(server).call(route)).status).toBe(401);
    expect((await callerOf(server, 'made-up').call(route)).status).toBe(401);
  });

  test('leaving revokes only that device’s token', async () => {
    const first = await signUp(server);
    const second = await first.addDevice();

    await first.call('DELETE /devices/current');

    expect((await first.pull()).status).toBe(401);
    expect((await second.pull()).status).toBe(200);
  });

  test('erasing leaves no record, photo or token, even if the secret is used again', async () => {
    const first = await signUp(server);
    const second = await first.addDevice();
    await first.push([aRecord()]);
    await first.call(`PUT /media/${aKey()}`, Buffer.from('photo'));

    await first.call('DELETE /identities/current');

    const reborn = await signUp(server, first.joinSecret);
    expect((await second.pull()).status).toBe(401);
    expect((await reborn.pull()).body.records).toEqual([]);
    expect((await reborn.call('GET /media')).body.ids).toEqual([]);
  });
});
