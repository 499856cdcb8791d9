import type { Cell } from "../files/table";

const CELLS_KEPT = 20_000;

/** Each cell is looked at several times while its column's conventions are decided, and again after each choice. */
export function remembered<T>(read: (cell: Cell) => T | null): (cell: Cell) => T | null {
  const known = new Map<Cell, T | null>();
  return (cell) => {
    let value = known.get(cell);
    if (value === undefined) {
      if (known.size >= CELLS_KEPT) known.clear();
      known.set(cell, (value = read(cell)));
    }
    return value;
  };
}
