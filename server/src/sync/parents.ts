import { groupBy, newId, referencesOf, referrersOf, type Change, type Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import { asJson, rowsOf, type Db } from "../db/database";
import { Batch, type Line } from "./batch";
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

/** Those of these deleted records that have a live child. */
async function stillInUse(tx: Db, deleted: (Changed & { entity: Entity })[]): Promise<string[]> {
  const found: string[] = [];
  for (const [parent, group] of groupBy(deleted, ({ entity }) => entity)) {
    for (const { entity, field } of referrersOf(parent).filter(({ entity }) => holdsParent(entity))) {
      // The field is in the text, as the planner could not otherwise tell which index serves.
      const rows = await rowsOf<{ id: string }>(
        tx,
        sql`select id from jsonb_to_recordset(${asJson(group)}) as parent (id uuid, "knownUpTo" bigint), lateral (
          select from records where (payload->>${sql.raw(`'${field}'`)})::uuid = parent.id
            and entity = ${entity} and version > "knownUpTo" and payload->>'deletedAt' is null limit 1) as child`,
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
    .map((parent) => ({ ...parent, entity: recordOf(parent.id).entity }));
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
  await Batch.write(tx, [batch], "server");
  return lines;
}
