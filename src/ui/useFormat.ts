import {formatterFor, type Formatter} from '../domain/format';
import {useServices} from '../services/ServicesContext';

export function useFormat(): Formatter {
  return formatterFor(useServices().locale.tag);
}
