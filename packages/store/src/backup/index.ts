import { ENTITIES, Refusal, type Book, type Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { selectValue } from "../database/rows";
import { TABLES } from "../schema/records";
import type { Writer } from "../writing/writer";
import { backupWriter, openBackup } from "./file";
import { Merge, type MergeResult } from "./merge";
import { eachPage, ownBooks, type Page } from "./pages";

export type { MergeResult } from "./merge";

/** Called with a fraction from 0 to 1. A screen can paint while it is awaited. */
export type OnProgress = (done: number) => void | Promise<void>;

export interface BackupSummary {
  madeAt: string;
  /** The books that are not deleted, each with the number of its live records. */
  books: { book: Book; counts: Partial<Record<Entity, number>> }[];
}

/** A million transactions make about 100 MB. */
const LARGEST_BACKUP = 500 * 1024 * 1024;

/** Turns down a video or the like before it is read into memory. */
export function checkBackupSize(size: number): void {
  if (size > LARGEST_BACKUP) throw new Refusal("notBackup");
}

/** One file with every book that the user owns. */
export async function makeBackup(db: Db, userId: string | null, now: Date = new Date()): Promise<Uint8Array> {
  const books = await ownBooks(db);
  const file = backupWriter({ madeAt: now.toISOString(), userId, books });
  await eachPage(db, books, file.add);
  return file.finish();
}

/** Reads a backup through and says what is in it, or throws the `Refusal` that restoring it would. */
export async function inspectBackup(bytes: Uint8Array, onProgress?: OnProgress): Promise<BackupSummary> {
  const { head, pages } = openBackup(bytes);
  const counts = new Map(head.books.map(({ id }) => [id, {} as Partial<Record<Entity, number>>]));
  for (const [page, done] of pages) {
    if (page.entity !== "activity") {
      for (const { bookId, deletedAt } of page.records) {
        const ofBook = counts.get(bookId)!;
        if (!deletedAt) ofBook[page.entity] = (ofBook[page.entity] ?? 0) + 1;
      }
    }
    await onProgress?.(done);
  }
  const books = head.books.filter(({ deletedAt }) => !deletedAt);
  return { madeAt: head.madeAt, books: books.map((book) => ({ book, counts: counts.get(book.id)! })) };
}

/** Restores a backup, all or nothing. A record that is newer here stays as it is. */
export async function restoreBackup(
  writer: Writer,
  bytes: Uint8Array,
  onProgress?: OnProgress,
): Promise<MergeResult> {
  const { head, pages } = openBackup(bytes);
  const merge = await Merge.begin(writer, head.books, head.userId);
  for (const [page, done] of pages) {
    await merge.add(page);
    await onProgress?.(done);
  }
  return merge.finish();
}

/** Brings the guest's books into an account, as restoring their backup would. */
export async function copyBooks(guest: Db, writer: Writer, onProgress?: OnProgress): Promise<MergeResult> {
  const books = await ownBooks(guest);
  const merge = await Merge.begin(writer, books, null);
  const counts = ENTITIES.map((entity) => sql`(select count(*) from ${TABLES[entity]})`);
  const total = (await selectValue<number>(guest, sql`select ${sql.join(counts, sql.raw(" + "))}`))!;
  let done = 0;
  async function take(page: Page): Promise<void> {
    await merge.add(page);
    await onProgress?.((done += page.records.length) / total);
  }
  // An account takes no Activity, so that is not read.
  await eachPage(guest, books, take, ENTITIES);
  return merge.finish();
}
