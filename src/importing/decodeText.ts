import {strFromU8} from 'fflate';

export function decodeText(bytes: Uint8Array): string {
  return strFromU8(bytes);
}
