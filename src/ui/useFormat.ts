import {memoize} from 'es-toolkit/function';
import {createFormatter, type Formatter} from '../domain/format';
import {useServices} from '../services/ServicesContext';

const formatterFor = memoize(createFormatter);

export function useFormat(): Formatter {
  return formatterFor(useServices().locale.tag);
}
