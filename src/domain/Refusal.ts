export type RefusalCode =
  | 'cancelled'
  | 'freeLimit'
  | 'invalid'
  | 'missing'
  | 'newerFormat'
  | 'unavailable';

/** Something that the app will not do, with a message written for the user. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
