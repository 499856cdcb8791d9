import {
  byId,
  changedFields,
  ENTITIES,
  groupBy,
  operationOf,
  referrersOf,
  type Activity,
  type AnyRecord,
  type Book,
  type Change,
  type Entity,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { insertRows } from "../database/bulk";
import { selectRecords, storedRecords } from "../database/records";
import { listOf } from "../database/rows";
import { activity } from "../schema/sync";
import { logChanges, numbered, queueChanges } from "../sync/queue";
import { putRecords } from "../writing/put";
import { idsInUse } from "../writing/usage";
import type { Writer } from "../writing/writer";
import type { Page } from "./pages";
import { placeBooks, type Placing } from "./placing";

/** Counts of records, without the deleted ones that were never here. */
export interface MergeResult {
  added: number;
  updated: number;
  /** Those that are the same here, or newer. */
  kept: number;
}

const PARENTS = ENTITIES.filter((entity) => referrersOf(entity).length > 0);
const isIdField = (field: string): boolean =>
  field === "id" || (field.endsWith("Id") && field !== "userId" && field !== "ownerId");

/**
 * Brings the records of another database into this one, and keeps whichever version of each is newer.
 * It goes past `Writer`, which would stamp each record as new and refuse those of a closed period.
 *
 * The server holds the queue to the usual rules. So a book is open while records go into it, and a deleted
 * parent is deleted only after its children.
 */
export class Merge {
  readonly result: MergeResult = { added: 0, updated: 0, kept: 0 };
  /** The states that records take at the end. */
  private readonly last = new Map<Entity, AnyRecord[]>(ENTITIES.map((entity) => [entity, []]));
  private readonly opened = new Set<string>();
  /** Each book as it stands here. */
  private readonly books = new Map<string, Book>();
  /** Books that are new here. They are queued first but stored last, so that their ledgers are derived in one go. */
  private readonly arriving: AnyRecord[] = [];

  private constructor(
    private readonly writer: Writer,
    private readonly placing: Placing,
    private readonly isSameUser: boolean,
  ) {}

  static async begin(writer: Writer, books: Book[], fromUser: string | null): Promise<Merge> {
    const { userId } = writer.author;
    const merge = new Merge(
      writer,
      await placeBooks(writer.db, books, fromUser, userId),
      fromUser === userId,
    );
    await merge.add({ entity: "book", records: books });
    return merge;
  }

  async add(page: Page): Promise<void> {
    if (page.entity === "activity") return this.addActivity(this.placed(page.records));
    const { entity } = page;
    const records = this.placed(page.records);
    const stored = byId(
      await storedRecords(
        this.writer.db,
        entity,
        records.map(({ id }) => id),
      ),
    );
    const taken = records.flatMap(
      (record) => this.versionToTake(entity, record, stored.get(record.id)) ?? [],
    );
    if (entity === "book") for (const book of stored.values()) this.books.set(book.id, book as Book);
    else await this.openBooks(new Set(taken.map(({ bookId }) => bookId)));
    const now = taken.flatMap((record) => {
      if (entity === "book") this.opened.add(record.id);
      if (entity !== "book" && !(record.deletedAt && PARENTS.includes(entity))) return record;
      this.last.get(entity)!.push(record);
      return entity !== "book" && stored.has(record.id) ? [] : asOpen(entity, record);
    });
    await this.put(entity, now, stored);
  }

  async finish(): Promise<MergeResult> {
    const { db } = this.writer;
    await putRecords(db, "book", this.arriving.splice(0));
    for (const entity of [...PARENTS].reverse()) {
      const deletedHere = await selectRecords(
        db,
        entity,
        sql`where deletedAt is not null and bookId in ${listOf(this.opened)}`,
      );
      for (const [bookId, group] of groupBy(
        [...deletedHere, ...this.last.get(entity)!],
        (record) => record.bookId,
      )) {
        const records = [...byId(group).values()];
        // A parent that either side still uses stays, as it does when two devices sync.
        const used = await idsInUse(
          db,
          entity,
          bookId,
          records.map(({ id }) => id),
        );
        await this.put(
          entity,
          records.map((record) => (used.has(record.id) ? asOpen(entity, record) : record)),
        );
      }
    }
    await this.put("book", this.last.get("book")!);
    return this.result;
  }

  private withIds<T extends object>(values: T): T {
    const placed = { ...values } as Record<string, unknown>;
    for (const field in placed) {
      const id = placed[field];
      if (typeof id === "string" && isIdField(field)) placed[field] = this.placing.idOf(id);
    }
    return placed as T;
  }

  private placed<T extends { id: string; bookId: string }>(records: T[]): T[] {
    const placed = byId(records.map((record) => this.withIds(record)));
    return [...placed.values()].filter(({ bookId }) => !this.placing.shared.has(bookId));
  }

  private versionToTake(entity: Entity, record: AnyRecord, stored: AnyRecord | undefined): AnyRecord | null {
    const { userId } = this.writer.author;
    record.createdBy = stored ? stored.createdBy : this.isSameUser ? record.createdBy : userId;
    if (entity === "book") (record as Book).ownerId = userId;
    if (!stored) {
      if (!record.deletedAt) this.result.added++;
      return record;
    }
    const givesWay = (entity === "book" || entity === "category") && this.placing.blank.has(record.bookId);
    const isTaken =
      stored.bookId === record.bookId &&
      (givesWay || (record.updatedAt > stored.updatedAt && !this.placing.merged.has(record.id))) &&
      changedFields(entity, stored, record).length > 0;
    if (isTaken) this.result.updated++;
    else if (!record.deletedAt) this.result.kept++;
    return isTaken ? record : null;
  }

  private async openBooks(bookIds: Set<string>): Promise<void> {
    const books = await storedRecords(
      this.writer.db,
      "book",
      [...bookIds].filter((id) => !this.opened.has(id)),
    );
    for (const book of books) {
      this.opened.add(book.id);
      this.last.get("book")!.push(book);
    }
    await this.put(
      "book",
      books.map((book) => asOpen("book", book)),
    );
  }

  private async put(entity: Entity, records: AnyRecord[], known?: Map<string, AnyRecord>): Promise<void> {
    const { db, author } = this.writer;
    const stored =
      known ??
      byId(
        await storedRecords(
          db,
          entity,
          records.map(({ id }) => id),
        ),
      );
    const changes = records
      .map((after) => ({ entity, before: stored.get(after.id) ?? null, after }) as Change)
      .filter(
        ({ before, after }) =>
          !before || before.updatedAt !== after.updatedAt || changedFields(entity, before, after).length > 0,
      );
    if (entity === "book") for (const book of records as Book[]) this.books.set(book.id, book);
    const isNewBook = ({ before }: Change): boolean => entity === "book" && !before;
    this.arriving.push(...changes.filter(isNewBook).map(({ after }) => after));
    await putRecords(
      db,
      entity,
      changes.filter((change) => !isNewBook(change)).map(({ after }) => after),
      changes.flatMap(({ before }) => before ?? []),
    );
    if (!author.userId) return;
    const made = numbered(changes);
    // The many that are added get their lines as the server accepts them, when nobody is waiting.
    await logChanges(
      db,
      made.filter(({ change }) => operationOf(change) !== "create"),
      author.userId,
    );
    await queueChanges(db, made, this.books);
  }

  /** An account's history is the server's, which logs these records as they arrive. A guest's comes with them. */
  private async addActivity(lines: Activity[]): Promise<void> {
    const { db, author } = this.writer;
    if (author.userId) return;
    const rows = lines.map(({ details, ...line }) => {
      const parts = Object.entries(details).map(([part, values]) => [
        part,
        typeof values === "object" && values ? this.withIds(values) : values,
      ]);
      return { ...line, details: Object.fromEntries(parts) };
    });
    await insertRows(db, activity, rows, "replace");
  }
}

const asOpen = (entity: Entity, record: AnyRecord): AnyRecord =>
  entity === "book"
    ? { ...(record as Book), deletedAt: null, closedThrough: null }
    : { ...record, deletedAt: null };
