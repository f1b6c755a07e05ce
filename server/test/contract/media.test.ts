import {randomBytes} from 'node:crypto';
import {REFUSALS} from '../../../protocol/refusals';
import {
  aKey,
  aRecord,
  describeBothServers,
  MEGABYTE,
  signUp,
} from '../../../test/servers';

describeBothServers(server => {
  let device;
  beforeEach(async () => {
    device = await signUp(server);
  });
  const put = (bytes: number, key = aKey()) =>
    device.call(`PUT /media/${key}`, Buffer.alloc(bytes));

  test('a photo of 15 MB comes back byte for byte', async () => {
    const [key, photo] = [aKey(), randomBytes(15 * MEGABYTE)];

    await device.call(`PUT /media/${key}`, photo);

    expect((await device.call(`GET /media/${key}`)).body.equals(photo)).toBe(
      true,
    );
  });

  test('a photo over 15 MB is refused', async () => {
    expect((await put(15 * MEGABYTE + 1)).body).toEqual(REFUSALS.photoTooLarge);
  });

  test('a photo that is not sent as bytes is refused', async () => {
    expect(
      (await device.call(`PUT /media/${aKey()}`, {photo: 1})).body,
    ).toEqual(REFUSALS.notBytes);
  });

  test('a photo sent twice is stored and counted once', async () => {
    const key = aKey();
    await put(12 * MEGABYTE, key);

    expect((await put(12 * MEGABYTE, key)).status).toBe(204);
    expect((await device.call('GET /media')).body).toEqual({ids: [key]});
  });

  test('deleting a photo twice is harmless', async () => {
    const key = aKey();
    await put(10, key);
    await device.call(`DELETE /media/${key}`);

    expect((await device.call(`DELETE /media/${key}`)).status).toBe(204);
    expect((await device.call(`GET /media/${key}`)).body).toEqual(
      REFUSALS.unknownPhoto,
    );
  });

  test('deleting a photo frees its room', async () => {
    const key = aKey();
    await put(12 * MEGABYTE, key);

    await device.call(`DELETE /media/${key}`);

    expect((await put(12 * MEGABYTE)).status).toBe(204);
  });

  test('photos stop short of the quota, which leaves room for records', async () => {
    await put(15 * MEGABYTE);
    await put(3.75 * MEGABYTE);

    expect((await put(MEGABYTE / 2)).body).toEqual(REFUSALS.quotaFull);
    expect((await device.push([aRecord(MEGABYTE / 2)])).status).toBe(200);
  });
});
