import {callerOf, describeBothServers} from '../../../test/servers';

describeBothServers(server => {
  const {call, artists} = callerOf(server);

  test('health needs no token', async () => {
    expect(await call('GET /health')).toEqual({
      status: 200,
      body: {status: 'ok'},
    });
  });

  test('an artist has an id, a name and a picture’s address', async () => {
    expect((await call('GET /artists?q=radiohead')).body).toEqual([
      {id: expect.any(String), name: 'Radiohead', imageUrl: null},
    ]);
  });

  test.each([
    ['a prefix', 'RADIO', 'Radiohead'],
    ['a name without its accent', 'bjork', 'Björk'],
    ['an accent typed as a separate mark', 'Bjo\u0308r', 'Björk'],
    ['a name without “The”', 'national', 'The National'],
    ['a near spelling', 'radiohaed', 'Radiohead'],
  ])('lookup finds %s', async (_, typed, name) => {
    expect((await artists(typed))[0]).toBe(name);
  });

  test.each(['%%', '__', "';--", '\\\\'])(
    'lookup takes %s as plain text',
    async typed => {
      expect(await artists(typed)).toEqual([]);
    },
  );

  test.each([
    ['one letter', 'r'],
    ['201 letters', 'r'.repeat(201)],
    ['a control character', 'ra%00dio'],
  ])('lookup refuses %s', async (_, typed) => {
    expect((await call(`GET /artists?q=${typed}`)).status).toBe(400);
  });
});
