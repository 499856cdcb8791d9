import {
  describeChange,
  ENTITIES,
  fieldOf,
  operationOf,
  traitsOf,
  type Activity,
  type AnyRecord,
  type Change,
  type Refusal,
} from "@daybook/core";
import { actAs, type Db } from "../db/database";
import { startingVersion } from "./history";
import type { StoredRecord } from "./judge";
import { insertLines, insertRecords, readRecords, updateRecords } from "./rows";
import type { Counters, Standings } from "./standings";

export interface Line extends Activity {
  version: number;
  position: number;
  byStaff: boolean;
  applied: boolean;
}

/** A row of the activity table. */
export interface StoredLine extends Omit<Line, "action"> {
  action: Line["action"] | "none";
  details: Line["details"] & { refusal?: Pick<Refusal, "code" | "values" | "field"> };
}

const AMOUNT_FIELDS = [
  ...new Set(ENTITIES.flatMap((entity) => traitsOf(entity).amount ?? [])),
  "creditLimitMinor",
];

const holdsAmount = (record: AnyRecord | null): boolean =>
  record !== null &&
  !record.deletedAt &&
  AMOUNT_FIELDS.some((field) => (fieldOf(record, field) ?? null) !== null);

/** The records that one push touches, as they stand after the changes so far, and what is yet to be written. */
export class Batch {
  readonly records = new Map<string, StoredRecord>();
  /** The counters of the books that have changed. */
  readonly counters = new Map<string, Counters>();
  private readonly inDatabase = new Set<string>();
  private readonly unwritten = new Set<string>();
  private readonly unwrittenLines: StoredLine[] = [];

  constructor(
    private readonly tx: Db,
    private readonly userId: string,
    private readonly standings: Standings,
    private readonly now: Date,
  ) {}

  /** Takes in records as the database has them. */
  hold(rows: StoredRecord[]): void {
    for (const row of rows) {
      this.records.set(row.id, row);
      this.inDatabase.add(row.id);
    }
  }

  async load(ids: string[]): Promise<void> {
    this.hold(
      await readRecords(
        this.tx,
        ids.filter((id) => !this.records.has(id)),
      ),
    );
  }

  /** Gives a change its version and its line in Activity. */
  log(id: string, change: Change, applied: boolean, loser?: AnyRecord): Line {
    const { bookId, id: entityId, updatedAt: at } = change.after;
    const { version, changeCount, amountCount, ownerId } = this.standings.get(bookId)!;
    if (!this.counters.has(bookId)) {
      this.counters.set(bookId, {
        id: bookId,
        version: startingVersion(version, this.now),
        changeCount,
        amountCount,
      });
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
      byStaff: this.userId !== ownerId,
      applied,
    };
    this.unwrittenLines.push(line);
    return line;
  }

  /**
   * Keeps the answer to a change of a stored record that had no effect. If it came again it would be judged against
   * a later state, and undo that. The line borrows the record's version, so no device has anything to pull.
   */
  logIdle(id: string, recordId: string, refused?: Refusal): StoredLine {
    const {
      entity,
      version,
      payload: { bookId },
    } = this.records.get(recordId)!;
    const refusal = refused && { code: refused.code, values: refused.values, field: refused.field };
    const line: StoredLine = {
      id,
      bookId,
      userId: this.userId,
      action: "none",
      entity,
      entityId: recordId,
      at: this.now.toISOString(),
      details: { subject: {}, refusal },
      version,
      position: 0,
      byStaff: this.userId !== this.standings.get(bookId)!.ownerId,
      applied: false,
    };
    this.unwrittenLines.push(line);
    return line;
  }

  /** Makes a logged change the record's state. */
  put({ entity, before, after }: Change, version: number, writer: string | null): void {
    const { id, bookId, createdBy } = after;
    const hadParty = Boolean(this.records.get(id)?.hadParty || fieldOf(after, "partyId"));
    const staffId =
      entity === "transaction" && createdBy !== this.standings.get(bookId)!.ownerId ? createdBy : null;
    this.records.set(id, { id, entity, version, writer, hadParty, staffId, payload: after });
    this.counters.get(bookId)!.amountCount += Number(holdsAmount(after)) - Number(holdsAmount(before));
    this.unwritten.add(id);
  }

  holdsAmounts(bookId: string): boolean {
    return (this.counters.get(bookId) ?? this.standings.get(bookId)!).amountCount > 0;
  }

  /** Writes what has been logged and put in batches that share no book. Users' own changes go through row-level security. */
  static async write(tx: Db, batches: Batch[], by: "user" | "server"): Promise<void> {
    const busy = batches.filter((batch) => batch.unwrittenLines.length > 0);
    if (busy.length === 0) return;
    await Promise.all([
      insertLines(
        tx,
        busy.flatMap((batch) => batch.unwrittenLines.splice(0)),
        busy.flatMap((batch) => [...batch.counters.values()]),
      ),
      ...busy.flatMap((batch) => [by === "user" && actAs(tx, batch.userId), batch.writeRecords()]),
    ]);
  }

  /** Sends its statements before it returns, so that they run as the user who was named just before. */
  private writeRecords(): Promise<unknown> {
    const records = [...this.unwritten].map((id) => this.records.get(id)!);
    const added = records.filter(({ id }) => !this.inDatabase.has(id));
    const edited = records.filter(({ id }) => this.inDatabase.has(id));
    this.hold(records);
    this.unwritten.clear();
    return Promise.all([insertRecords(this.tx, added), updateRecords(this.tx, edited)]);
  }
}
