import {
  fold,
  newId,
  PALETTE,
  presetCategory,
  presetCategoryId,
  Refusal,
  type Category,
  type CategoryPreset,
} from "@daybook/core";
import type { Db } from "../database/driver";
import { findRecord, getRecord, listRecords } from "../database/records";
import type { Writer } from "../writing/writer";

export type CategoryFields = Pick<Category, "name" | "kind"> &
  Partial<Pick<Category, "id" | "color" | "archived">>;

export const listCategories = (db: Db, bookId: string): Promise<Category[]> =>
  listRecords(db, "category", bookId);

const shownName = (writer: Writer, { name, preset }: Category): string =>
  preset ? writer.author.presetName(preset as CategoryPreset) : name;

/** The category of this kind that has this name, as it is stored or as the user reads it. */
export async function findCategory(
  writer: Writer,
  bookId: string,
  { name, kind }: CategoryFields,
): Promise<Category | undefined> {
  const categories = (await listCategories(writer.db, bookId)).filter((category) => category.kind === kind);
  return categories.find((category) =>
    [category.name, shownName(writer, category)].map(fold).includes(fold(name)),
  );
}

export async function saveCategory(
  writer: Writer,
  bookId: string,
  fields: CategoryFields,
): Promise<Category> {
  const stored = fields.id ? await findRecord(writer.db, "category", bookId, fields.id) : null;
  if (stored && fields.name.trim() === shownName(writer, stored)) {
    return writer.save("category", { ...stored, ...fields, name: stored.name });
  }
  const twin = await findCategory(writer, bookId, fields);
  if (twin && twin.id !== fields.id) throw new Refusal("nameTaken", {}, "name");
  const color = PALETTE[(await listCategories(writer.db, bookId)).length % PALETTE.length];
  return writer.save("category", { id: newId(), color, ...stored, ...fields, bookId, preset: null });
}

/** The id of a default category, which is made now if the book does not have it. */
export async function ensurePreset(writer: Writer, bookId: string, preset: CategoryPreset): Promise<string> {
  const id = presetCategoryId(bookId, preset);
  const found = (await listCategories(writer.db, bookId)).find(
    (category) => category.id === id || category.preset === preset,
  );
  if (found) return found.id;
  const book = await getRecord(writer.db, "book", bookId, bookId);
  return (await writer.save("category", presetCategory(book, preset, writer.author.presetName(preset)))).id;
}
