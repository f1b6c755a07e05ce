import {countries, type TCountryCode} from 'countries-list';

// A country is stored as its ISO 3166 code, so "UK" and "United Kingdom" never count twice.

export function isCountry(code: string): code is TCountryCode {
  return Object.hasOwn(countries, code);
}

export function countryName(code: string): string {
  return isCountry(code) ? countries[code].name : code;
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
