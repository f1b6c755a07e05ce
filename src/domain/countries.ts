import {countries, type TCountryCode} from 'countries-list';
import {once} from 'es-toolkit/function';
import {matchKey} from './names';

// A country is stored as its ISO 3166 code, so "UK" and "United Kingdom" never count twice.

export function isCountry(code: string): code is TCountryCode {
  return Object.hasOwn(countries, code);
}

export function countryName(code: string): string {
  return isCountry(code) ? countries[code].name : code;
}

const codesByName = once(
  () =>
    new Map(
      Object.entries(countries).flatMap(([code, {name, native, alias = []}]) =>
        [code, name, native, ...alias].map(
          spelling => [matchKey(spelling), code] as const,
        ),
      ),
    ),
);

/** The code for a country's code, English name or own name. */
export function countryNamed(name: string): string | undefined {
  return codesByName().get(matchKey(name));
}

export interface Country {
  code: string;
  name: string;
  otherNames: string[];
}

export function listCountries(): Country[] {
  const collator = new Intl.Collator('en');
  return Object.entries(countries)
    .map(([code, {name, native, alias = []}]) => ({
      code,
      name,
      otherNames: [native, ...alias],
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
