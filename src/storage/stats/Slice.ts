/** A stretch of a sorted list. */
export interface Slice {
  limit: number;
  offset?: number;
}
