import { ENTITIES, referrersOf, traitsOf, type Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { listOf, selectValue } from "../database/rows";
import { TABLES } from "../schema/records";

export async function holdsAmounts(db: Db, bookId: string): Promise<boolean> {
  const live = sql`where bookId = ${bookId} and deletedAt is null`;
  const checks = ENTITIES.filter((entity) => traitsOf(entity).amount).map(
    (entity) => sql`exists (select 1 from ${TABLES[entity]} ${live})`,
  );
  checks.push(sql`exists (select 1 from parties ${live} and creditLimitMinor is not null)`);
  return (await selectValue(db, sql`select ${sql.join(checks, sql.raw(" or "))}`)) === 1;
}

/** Those of `ids` that a live record refers to. A notice is only a memo, and holds nothing back. */
export async function idsInUse(db: Db, entity: Entity, bookId: string, ids: string[]): Promise<Set<string>> {
  const used = new Set<string>();
  for (const referrer of referrersOf(entity)) {
    if (referrer.entity === "partyNotice") continue;
    const field = sql.identifier(referrer.field);
    const rows = await db.values<[string]>(sql`
      select distinct ${field} from ${TABLES[referrer.entity]}
      where bookId = ${bookId} and deletedAt is null and ${field} in ${listOf(ids)}`);
    for (const [id] of rows) used.add(id);
  }
  return used;
}
