import type {CardServices} from '../../src/services/cards';

export const browserCardServices: CardServices = {};
