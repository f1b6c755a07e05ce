import {countries} from 'countries-list';
import {isCountry} from '../../src/domain/countries';

export function currencyOfLocale(tag: string): string {
  const {region = ''} = new Intl.Locale(tag).maximize();
  const [currency = 'USD'] = isCountry(region)
    ? countries[region].currency
    : [];
  return currency;
}
