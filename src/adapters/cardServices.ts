import type {CardServices} from '../services/cards';

export const cardServices: CardServices = {};
