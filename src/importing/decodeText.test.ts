import {decodeText} from './decodeText';

// A detector on its own takes this for Latin-1.
test('English UTF-8 keeps its only accent', () => {
  const text = `${'the best of the year and then some\n'.repeat(50)}Björk`;

  expect(decodeText(new Uint8Array(Buffer.from(text)))).toBe(text);
});

test.each([
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFBjörk, Café')],
  ['UTF-16', Buffer.from('\uFEFFBjörk, Café', 'utf16le')],
  ['Windows-1252', Buffer.from('Björk, Café', 'latin1')],
])('reads %s', (_, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe('Björk, Café');
});

test('reads ISO-2022-JP', () => {
  expect(decodeText(new Uint8Array(Buffer.from('\x1B$BEl5~\x1B(B')))).toBe(
    '東京',
  );
});
