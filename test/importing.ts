import type {FoundShow} from '../src/importing/found';
import {readTable} from '../src/importing/history/readTable';
import {readFile} from '../src/importing/readFile';
import {checkCandidates} from '../src/importing/review';

export const IN_BRITAIN = {
  today: '2027-01-07',
  locale: 'en-GB',
  currency: 'GBP',
};
export const NO_NAMES = {artists: new Set<string>(), venues: new Set<string>()};

export function read(
  name: string,
  content: string | Uint8Array,
  context = IN_BRITAIN,
) {
  return readFile(
    name,
    new Uint8Array(Buffer.from(content)),
    async () => NO_NAMES,
    context,
  );
}

/** The entries of the preview, with the guessed columns. */
export async function candidatesIn(
  name: string,
  content: string | Uint8Array,
  context = IN_BRITAIN,
) {
  const reading = await read(name, content, context);
  return checkCandidates(
    reading.candidates ??
      (await readTable(reading.table, reading.layout, context)),
  );
}

/** A show with its venue and acts as plain names. */
export function flat({venue, acts, ...show}: FoundShow) {
  return {
    ...show,
    venue: venue?.name,
    city: venue?.city ?? undefined,
    support: acts?.map(act => act.name),
  };
}
