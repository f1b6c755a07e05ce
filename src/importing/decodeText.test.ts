import {decodeText} from './decodeText';

// A detector on its own takes this for Latin-1.
test('English UTF-8 keeps its only accent', () => {
  const text = `${'the best of the year and then some\n'.repeat(50)}Björk`;

  expect(decodeText(new Uint8Array(Buffer.from(text)))).toBe(text);
});
