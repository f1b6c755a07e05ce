export interface CardServices {}
