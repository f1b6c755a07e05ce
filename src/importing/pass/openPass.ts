import JSON5 from 'json5';
import {z} from 'zod';
import {decodeText} from '../decodeText';
import {parseOrRefuse} from '../limits';
import {looseList, looseText, maybe} from '../ticket/looseJson';
import {unzip} from '../unzip';

const semanticsSchema = z.object({
  eventType: looseText,
  eventName: looseText,
  performerNames: maybe(z.array(z.string())),
  venueName: looseText,
  venueRegionName: looseText,
  venueLocation: maybe(
    z.object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    }),
  ),
  eventStartDate: looseText,
  eventStartDateInfo: maybe(z.object({date: looseText, timeZone: looseText})),
  venueDoorsOpenDate: looseText,
  totalPrice: maybe(z.object({amount: looseText, currencyCode: looseText})),
});
export type Semantics = z.infer<typeof semanticsSchema>;

const fieldSchema = z.object({
  key: looseText,
  label: looseText,
  value: looseText,
  currencyCode: looseText,
  semantics: maybe(semanticsSchema),
});
export type PassField = z.infer<typeof fieldSchema>;

/** Such as `primaryFields` and `backFields`. */
const fieldGroups = maybe(z.record(z.string(), looseList(fieldSchema)));

const passSchema = z.object({
  organizationName: looseText,
  description: looseText,
  logoText: looseText,
  relevantDate: looseText,
  relevantDates: looseList(z.object({date: looseText, startDate: looseText})),
  semantics: maybe(semanticsSchema),
  eventTicket: fieldGroups,
  generic: fieldGroups,
});
export type Pass = z.infer<typeof passSchema>;

const STRINGS_ENTRY =
  /(?<!\\)"((?:[^"\\]|\\.)*)"\s*=\s*"((?:[^"\\]|\\.)*)"\s*;/g;

export function isPassFile(path: string): boolean {
  return /(?:^|\/)pass\.json$/.test(path);
}

/** A pass's contents, in the user's language if it has it. JSON5 accepts the trailing commas that sellers ship. */
export function openPass(bytes: Uint8Array, locale: string): Pass {
  return parseOrRefuse('wallet pass', () => {
    const files = Object.entries(
      unzip(bytes, path => isPassFile(path) || path.endsWith('/pass.strings')),
    );
    const textOf = (
      isWanted: (path: string) => boolean,
    ): string | undefined => {
      const file = files.find(([path]) => isWanted(path));
      return file && decodeText(file[1]);
    };
    const stringsIn = (language: string): string | undefined =>
      textOf(path =>
        new RegExp(`(?:^|/)${language}[\\w-]*\\.lproj/`).test(path),
      );

    const strings =
      stringsIn(locale.slice(0, 2)) ?? stringsIn('en') ?? stringsIn('') ?? '';
    const translations = new Map(
      [...strings.matchAll(STRINGS_ENTRY)].map(([, key = '', value = '']) => [
        unescaped(key),
        unescaped(value),
      ]),
    );
    return passSchema.parse(
      JSON5.parse(textOf(isPassFile) ?? '', (name, value) =>
        name === 'key' ? value : (translations.get(value) ?? value),
      ),
    );
  });
}

function unescaped(text: string): string {
  return text.replace(/\\(.)/g, (_, character) =>
    character === 'n' ? '\n' : character,
  );
}
