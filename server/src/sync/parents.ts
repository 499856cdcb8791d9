import { newId, referencesOf, referrersOf, type Change, type Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import { asJson, rowsOf, type Db } from "../db/database";
import type { Batch, Line } from "./batch";
import type { StoredRecord } from "./judge";

/** A notice is only a memo, and holds nothing back. */
const holdsParent = (entity: Entity): boolean => entity !== "partyNotice";

/** A record that a push changed. Children with a version up to `knownUpTo` are on their way out with it. */
export interface Changed {
  id: string;
  knownUpTo: number;
}

const parentIdsOf = ({ entity, payload }: StoredRecord): string[] =>
  payload.deletedAt || !holdsParent(entity) ? [] : referencesOf(entity, payload).map(({ id }) => id);

async function stillInUse(tx: Db, deleted: (Changed & { record: StoredRecord })[]): Promise<string[]> {
  const referrers = deleted
    .flatMap(({ record }) => referrersOf(record.entity))
    .filter((r) => holdsParent(r.entity));
  const knownUpTo = Object.fromEntries(deleted.map((parent) => [parent.id, parent.knownUpTo]));
  const found: string[] = [];
  for (const bookId of new Set(deleted.map(({ record }) => record.payload.bookId))) {
    for (const field of new Set(referrers.map((referrer) => referrer.field))) {
      const rows = await rowsOf<{ id: string }>(
        tx,
        sql`select distinct payload->>${field} as id from records
          where book_id = ${bookId} and entity in ${[...new Set(referrers.map(({ entity }) => entity))]}
            and version > (${asJson(knownUpTo)}->>(payload->>${field}))::bigint and payload->>'deletedAt' is null`,
      );
      found.push(...rows.map(({ id }) => id));
    }
  }
  return found;
}

/**
 * One device deleted a party, category, loan or bill while another gave it a child. Whichever arrives second,
 * the parent comes back, so that no amount is left under something that nobody can see.
 */
export async function bringBackParents(
  tx: Db,
  batch: Batch,
  changed: Changed[],
  now: string,
): Promise<Line[]> {
  const recordOf = (id: string): StoredRecord => batch.records.get(id)!;
  const isDeleted = (id: string): boolean => Boolean(recordOf(id).payload.deletedAt);
  const deleted = changed
    .filter(({ id }) => isDeleted(id) && referrersOf(recordOf(id).entity).length > 0)
    .map((parent) => ({ ...parent, record: recordOf(parent.id) }));
  const needed = new Set(changed.flatMap(({ id }) => parentIdsOf(recordOf(id))).filter(isDeleted));
  if (deleted.length === 0 && needed.size === 0) return [];

  // This is the server's doing, and the sender may have no right to the parent or its other children.
  await tx.execute(sql`set local role none`);
  for (const id of await stillInUse(tx, deleted)) needed.add(id);
  const lines: Line[] = [];
  for (const id of needed) {
    const { entity, payload: before } = recordOf(id);
    const change = { entity, before, after: { ...before, deletedAt: null, updatedAt: now } } as Change;
    const line = batch.log(newId(), change, true);
    batch.put(change, line.version, null);
    lines.push(line);
    const ancestors = parentIdsOf(recordOf(id));
    await batch.load(ancestors);
    for (const ancestor of ancestors.filter(isDeleted)) needed.add(ancestor);
  }
  await batch.write("server");
  return lines;
}
