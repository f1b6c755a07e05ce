import {
  aKey,
  aRecord,
  describeBothServers,
  signUp,
} from '../../../test/servers';

describeBothServers(server => {
  async function ownerAndStranger() {
    const [owner, stranger] = [await signUp(server), await signUp(server)];
    const record = aRecord();
    const photo = `/media/${aKey()}`;
    const {cursor} = (await owner.push([record])).body;
    await owner.call(`PUT ${photo}`, Buffer.from('mine'));

    const holdings = async () => [
      (await owner.pull()).body.records,
      String((await owner.call(`GET ${photo}`)).body),
    ];
    return {stranger, record, photo, cursor, holdings};
  }

  test('one identity reads none of another’s records or photos', async () => {
    const {stranger, photo} = await ownerAndStranger();

    expect((await stranger.pull()).body.records).toEqual([]);
    expect((await stranger.call('GET /media')).body.ids).toEqual([]);
    expect((await stranger.call(`GET ${photo}`)).status).toBe(404);
  });

  test('one identity’s cursor means nothing for another', async () => {
    const {stranger, cursor} = await ownerAndStranger();
    await stranger.push([aRecord()]);

    expect((await stranger.pull(cursor)).status).toBe(410);
  });

  test('writing under the same keys changes nothing of another’s', async () => {
    const {stranger, record, photo, holdings} = await ownerAndStranger();

    await stranger.push([aRecord(30, record.key)]);
    await stranger.call(`PUT ${photo}`, Buffer.from('theirs'));

    expect(await holdings()).toEqual([[record], 'mine']);
  });

  test('deleting and erasing remove nothing of another’s', async () => {
    const {stranger, record, photo, holdings} = await ownerAndStranger();

    await stranger.call(`DELETE ${photo}`);
    await stranger.call('DELETE /identities/current');

    expect(await holdings()).toEqual([[record], 'mine']);
  });
});
