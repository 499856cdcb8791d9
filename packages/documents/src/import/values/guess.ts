/** What a whole column suggests. Where it is not `sure`, the user is asked. */
export interface Guess<T> {
  value: T;
  sure: boolean;
}

/** A few slips of the hand do not put a column's convention in doubt; they are rejected as rows. */
export const outweighs = (votes: number, against: number): boolean => votes > 0 && votes >= against * 10;
