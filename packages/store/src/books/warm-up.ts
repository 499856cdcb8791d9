import { sql, type SQL } from "drizzle-orm";
import type { Store } from "../store";

/** Each takes a few milliseconds, and together they are about what SQLite's cache holds. */
const SLICES = { rows: 5_000, most: 40 };

const TABLES = [
  // A browser also compiles the parts of SQLite that have been busy, here those of a search.
  { rows: sql`transactions where deletedAt is null and instr(foldedText, '~') >= 0 and`, key: sql`date, id` },
  { rows: sql`ledgerLines where`, key: sql`partyId, date` },
];

/**
 * The first pass over a large book takes over twice as long as the next. This makes it ahead of the first search
 * or statement, in slices, so that a screen's own reads come between.
 */
export async function warmUp(store: Store, bookId: string): Promise<void> {
  for (const { rows, key } of TABLES) {
    let last: string[] | undefined = ["~", "~"];
    for (let slice = 0; last && slice < SLICES.most; slice++) {
      const query: SQL = sql`select ${key} from ${rows} bookId = ${bookId} and (${key}) < ${last}
        order by 1 desc, 2 desc limit 1 offset ${SLICES.rows}`;
      [last] = await store.read((db) => db.values<string[]>(query));
    }
  }
}
