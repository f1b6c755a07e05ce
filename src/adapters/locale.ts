import {getLocales} from 'expo-localization';
import {isCurrency} from '../domain/money';
import type {Locale} from '../services/device';

export function readLocale(): Locale {
  const [{languageTag, currencyCode}] = getLocales();
  return {
    tag: languageTag,
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : 'USD',
  };
}
