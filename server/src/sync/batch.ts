import {
  describeChange,
  fieldOf,
  operationOf,
  type Activity,
  type AnyRecord,
  type Change,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { actAs, asJson, rowsOf, uuids, type Db } from "../db/database";
import { startingVersion } from "./history";
import type { StoredRecord } from "./judge";
import type { Standing } from "./standings";

export interface Line extends Activity {
  version: number;
  position: number;
  applied: boolean;
}

export class PolicyRefusal extends Error {}

/** The records that one push touches, as they stand after the changes so far, and what is yet to be written. */
export class Batch {
  readonly records = new Map<string, StoredRecord>();
  /** The counters of the books that have changed. */
  readonly counters = new Map<string, { id: string; version: number; changeCount: number }>();
  private readonly inDatabase = new Set<string>();
  private unwritten = new Set<string>();
  private unwrittenLines: Line[] = [];

  constructor(
    private readonly tx: Db,
    private readonly userId: string,
    private readonly standings: Map<string, Standing>,
    private readonly now: Date,
  ) {}

  /** Reads past row-level security: a change is judged against rows that its sender may not be able to see. */
  async load(ids: Iterable<string>): Promise<void> {
    const wanted = [...new Set(ids)].filter((id) => !this.records.has(id));
    if (wanted.length === 0) return;
    const rows = await rowsOf<StoredRecord>(
      this.tx,
      sql`select id, entity, version, writer, was_unlinked as "wasUnlinked", payload
        from records where id = any(${uuids(wanted)})`,
    );
    for (const row of rows) {
      this.records.set(row.id, row);
      this.inDatabase.add(row.id);
    }
  }

  /** Gives a change its version and its line in Activity. */
  log(id: string, change: Change, applied: boolean, loser?: AnyRecord): Line {
    const { bookId, id: entityId, updatedAt: at } = change.after;
    if (!this.counters.has(bookId)) {
      const { version, changeCount } = this.standings.get(bookId)!;
      this.counters.set(bookId, { id: bookId, version: startingVersion(version, this.now), changeCount });
    }
    const counter = this.counters.get(bookId)!;
    const details = describeChange(change);
    const line = {
      id,
      bookId,
      userId: this.userId,
      action: operationOf(change),
      entity: change.entity,
      entityId,
      at,
      details: applied ? { ...details, loser } : { subject: details.subject, loser },
      version: ++counter.version,
      position: ++counter.changeCount,
      applied,
    };
    this.unwrittenLines.push(line);
    return line;
  }

  put({ entity, before, after }: Change, version: number, writer: string | null): void {
    const losesParty = Boolean(before && fieldOf(before, "partyId") && !fieldOf(after, "partyId"));
    const wasUnlinked = losesParty || (this.records.get(after.id)?.wasUnlinked ?? false);
    this.records.set(after.id, { id: after.id, entity, version, writer, wasUnlinked, payload: after });
    this.unwritten.add(after.id);
  }

  /** Writes what has been logged and put. The user's own changes go through row-level security. */
  async write(by: "user" | "server"): Promise<void> {
    const { tx } = this;
    if (this.unwrittenLines.length === 0) return;
    await tx.execute(sql`
      with counted as (
        update books set version = c.version, change_count = c."changeCount"
        from jsonb_to_recordset(${asJson([...this.counters.values()])}) as c (id uuid, version bigint, "changeCount" bigint)
        where books.id = c.id and books.id = any(${uuids(this.counters.keys())}))
      insert into activity (id, book_id, version, position, user_id, entity_id, applied, action, entity, at, details)
      select * from jsonb_to_recordset(${asJson(this.unwrittenLines)}) as line (id uuid, "bookId" uuid, version bigint,
        position bigint, "userId" uuid, "entityId" uuid, applied boolean, action text, entity text, at text, details json)`);
    if (by === "user") await actAs(tx, this.userId);

    const given = (ids: string[]) =>
      sql`jsonb_to_recordset(${asJson(ids.map((id) => this.records.get(id)))})
        as given (id uuid, version bigint, entity text, writer text, "wasUnlinked" boolean, payload jsonb)`;
    const created = [...this.unwritten].filter((id) => !this.inDatabase.has(id));
    const changed = [...this.unwritten].filter((id) => this.inDatabase.has(id));
    if (created.length > 0) {
      await tx.execute(sql`
        insert into records (book_id, id, version, entity, writer, was_unlinked, payload)
        select (payload->>'bookId')::uuid, * from ${given(created)}`);
    }
    if (changed.length > 0) {
      const rows = await rowsOf(
        tx,
        sql`update records
          set version = given.version, writer = given.writer, was_unlinked = given."wasUnlinked", payload = given.payload
          from ${given(changed)} where records.id = given.id and records.id = any(${uuids(changed)}) returning 1`,
      );
      // A policy skips a forbidden row in silence, and its change must not be acknowledged.
      if (rows.length !== changed.length) throw new PolicyRefusal();
    }
    for (const id of created) this.inDatabase.add(id);
    this.unwritten = new Set();
    this.unwrittenLines = [];
  }
}
