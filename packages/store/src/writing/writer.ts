import {
  byId,
  changedFields,
  checkChange,
  groupBy,
  localDay,
  mayChange,
  operationOf,
  parseRecord,
  referencesOf,
  Refusal,
  type AnyRecord,
  type Book,
  type CategoryPreset,
  type Change,
  type Day,
  type DraftOf,
  type Entity,
  type RecordOf,
} from "@daybook/core";
import type { Db } from "../database/driver";
import { getRecord, readAccess, storedRecords } from "../database/records";
import { logChanges, numbered, queueChanges } from "../sync/queue";
import { putRecords } from "./put";
import { holdsAmounts, idsInUse } from "./usage";

export interface Author {
  /** Null for a guest. */
  userId: string | null;
  /** The name of a default category in the user's language. */
  presetName: (preset: CategoryPreset) => string;
  now: () => Date;
}

/**
 * The one way in which a user's changes reach the database. Each is validated, checked against the rules
 * and the user's rights, stored, logged and queued, inside the transaction that `Store.write` holds open.
 */
export class Writer {
  /** What has been changed so far, in order. `undo` takes it. */
  readonly changes: Change[] = [];
  readonly now: string;
  readonly today: Day;

  constructor(
    readonly db: Db,
    readonly author: Author,
  ) {
    const now = author.now();
    this.now = now.toISOString();
    this.today = localDay(now);
  }

  /** Creates or replaces records of distinct ids. A record that would not change is left alone. */
  async saveAll<E extends Entity>(entity: E, drafts: readonly DraftOf<E>[]): Promise<RecordOf<E>[]> {
    const records = drafts.map((draft) => parseRecord(entity, draft));
    const stored = byId(
      await storedRecords(
        this.db,
        entity,
        records.map(({ id }) => id),
      ),
    );
    const changes: Change[] = [];
    const saved = records.map((after) => {
      const before = stored.get(after.id) ?? null;
      after.createdBy = before ? before.createdBy : this.author.userId;
      after.updatedAt = this.now;
      if (before && changedFields(entity, before, after).length === 0) return before;
      changes.push({ entity, before, after } as Change);
      return after;
    });
    if (changes.length > 0) await this.apply(entity, changes);
    return saved;
  }

  async save<E extends Entity>(entity: E, draft: DraftOf<E>): Promise<RecordOf<E>> {
    return (await this.saveAll(entity, [draft]))[0]!;
  }

  /** Changes only the given fields, so that what a sync has meanwhile brought to the others stays. */
  async update<E extends Entity>(
    entity: E,
    bookId: string,
    id: string,
    fields: Partial<RecordOf<E>>,
  ): Promise<RecordOf<E>> {
    return this.save(entity, { ...(await getRecord(this.db, entity, bookId, id)), ...fields } as DraftOf<E>);
  }

  /** A soft delete. A record that others refer to is refused. */
  remove(entity: Entity, bookId: string, ids: readonly string[]): Promise<void> {
    return this.setDeleted(entity, bookId, ids, this.now);
  }

  restore(entity: Entity, bookId: string, ids: readonly string[]): Promise<void> {
    return this.setDeleted(entity, bookId, ids, null);
  }

  private async setDeleted(
    entity: Entity,
    bookId: string,
    ids: readonly string[],
    deletedAt: string | null,
  ): Promise<void> {
    const records = await storedRecords(this.db, entity, ids);
    if (records.some((record) => record.bookId !== bookId)) throw new Refusal("wrongBook");
    const changing = records.filter((record) => !record.deletedAt !== !deletedAt);
    await this.saveAll(
      entity,
      changing.map((record) => ({ ...record, deletedAt })),
    );
  }

  /** The records that the changes refer to. One that was deleted comes back with its new child. */
  private async parentsOf(entity: Entity, changes: Change[]): Promise<Map<string, AnyRecord>> {
    const parents = new Map<string, AnyRecord>();
    const references = changes.flatMap(({ after }) =>
      referencesOf(entity, after).map((reference) => ({ reference, after })),
    );
    for (const [parentEntity, group] of groupBy(references, ({ reference }) => reference.entity)) {
      const needed = new Set(group.flatMap(({ reference, after }) => (after.deletedAt ? [] : reference.id)));
      const found = await storedRecords(
        this.db,
        parentEntity,
        new Set(group.map(({ reference }) => reference.id)),
      );
      for (const parent of found) parents.set(`${parentEntity} ${parent.id}`, parent);
      for (const parent of found.filter(({ id, deletedAt }) => deletedAt && needed.has(id))) {
        await this.restore(parentEntity, parent.bookId, [parent.id]);
      }
    }
    return parents;
  }

  private async apply(entity: Entity, changes: Change[]): Promise<void> {
    const { db, today } = this;
    const accessTo = await readAccess(db);
    const changesByBook = groupBy(changes, ({ after }) => after.bookId);
    const books = byId(await storedRecords(db, "book", changesByBook.keys()));
    const parents = await this.parentsOf(entity, changes);
    const bookIdOf = (parent: Entity, id: string): string | undefined =>
      parents.get(`${parent} ${id}`)?.bookId;

    for (const [bookId, bookChanges] of changesByBook) {
      const book = books.get(bookId);
      const hasAmounts = entity === "book" && (await holdsAmounts(db, bookId));
      const context = {
        today,
        book: book?.deletedAt ? undefined : book,
        holdsAmounts: () => hasAmounts,
        bookIdOf,
      };
      for (const change of bookChanges) {
        if (!mayChange(accessTo(bookId), change)) throw new Refusal("notAllowed");
        checkChange(change, context);
      }
      const deleted = bookChanges
        .filter((change) => operationOf(change) === "delete")
        .map(({ after }) => after.id);
      if (deleted.length > 0 && (await idsInUse(db, entity, bookId, deleted)).size > 0)
        throw new Refusal("inUse");
      if (entity === "book") books.set(bookId, bookChanges[0]!.after as Book);
    }

    await putRecords(
      db,
      entity,
      changes.map(({ after }) => after),
      changes.flatMap(({ before }) => before ?? []),
    );
    const made = numbered(changes);
    await logChanges(db, made, this.author.userId);
    // A guest has no queue, since an upload sends everything.
    if (this.author.userId) await queueChanges(db, made, books);
    for (const change of changes) this.changes.push(change);
  }
}
