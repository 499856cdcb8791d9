import { newId } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { selectValue } from "../database/rows";
import { syncState } from "../schema/sync";

export type SyncState = typeof syncState.$inferSelect;

/** The device's id is made when it is first asked for, so call this in a write. */
export async function readState(db: Db): Promise<SyncState> {
  const [state] = await db.select().from(syncState);
  if (state) return state;
  const first = { deviceId: newId(), cursor: null };
  await db.insert(syncState).values(first);
  return first;
}

/** Writes only what is new, so that a sync with no news does not make every screen read again. */
export async function saveCursor(db: Db, cursor: string): Promise<void> {
  if ((await selectValue(db, sql`select cursor from syncState`)) !== cursor)
    await db.update(syncState).set({ cursor });
}
