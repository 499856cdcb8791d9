import {
  fold,
  newId,
  PALETTE,
  presetCategory,
  presetCategoryId,
  presetsFor,
  Refusal,
  type Access,
  type Book,
  type DraftOf,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { listRecords, readAccess, selectRecords } from "../database/records";
import type { Writer } from "../writing/writer";

export interface BookEntry extends Book {
  access: Access;
}

export type NewBook = Pick<Book, "kind" | "name" | "currency"> & Partial<DraftOf<"book">>;

/** Every book on the device, archived and deleted ones too: real before samples, personal before business. */
export async function listBooks(db: Db): Promise<BookEntry[]> {
  const accessTo = await readAccess(db);
  const books = await selectRecords(db, "book", sql`order by sample, kind desc, createdAt, id`);
  return books.map((book) => ({ ...book, access: accessTo(book.id) }));
}

/** Two books of one owner with one name could not be told apart in the switcher. */
function checkNameIsFree(
  books: BookEntry[],
  { id, name, sample }: Pick<Book, "id" | "name" | "sample">,
): void {
  const others = books.filter(
    (book) => book.id !== id && !book.deletedAt && book.sample === sample && book.access.role === "owner",
  );
  if (others.some((book) => fold(book.name) === fold(name))) throw new Refusal("nameTaken", {}, "name");
}

/** Makes a book with the default categories of its kind, or with a copy of those of the book `categoriesFrom`. */
export async function createBook(writer: Writer, draft: NewBook, categoriesFrom?: string): Promise<Book> {
  const id = draft.id ?? newId();
  const books = await listBooks(writer.db);
  checkNameIsFree(books, { id, name: draft.name, sample: draft.sample ?? false });
  const color = PALETTE[books.length % PALETTE.length];
  const book = await writer.save("book", {
    color,
    createdAt: writer.now,
    ownerId: writer.author.userId,
    ...draft,
    id,
    bookId: id,
  });

  const categories = categoriesFrom
    ? (await listRecords(writer.db, "category", categoriesFrom, sql`not archived`)).map((category) => ({
        ...category,
        id: category.preset ? presetCategoryId(id, category.preset) : newId(),
        bookId: id,
      }))
    : presetsFor(book.kind).map((preset) => presetCategory(book, preset, writer.author.presetName(preset)));
  await writer.saveAll("category", categories);
  return book;
}

export async function updateBook(writer: Writer, id: string, fields: Partial<Book>): Promise<Book> {
  const book = await writer.update("book", id, id, fields);
  if (fields.name !== undefined) checkNameIsFree(await listBooks(writer.db), book);
  return book;
}
