import type {Formatter} from '../domain/format';
import type {Money} from '../domain/money';

export function ticketPrice(price: Money, format: Formatter): string {
  return price.minor === 0 ? 'Free' : format.money(price);
}
