import {
  fallbackPreset,
  isOwnersMoney,
  newId,
  parseRecord,
  Refusal,
  type CategoryPreset,
  type DraftOf,
  type Transaction,
} from "@daybook/core";
import { ensurePreset, findCategory, saveCategory } from "../books/categories";
import { findRecord, getRecord } from "../database/records";
import { partyNamed } from "../ledger/party-actions";
import type { Writer } from "../writing/writer";

/** Saves a transaction. With no category it goes to its type's default one, unless it is the owner's money. */
export async function saveTransaction(writer: Writer, draft: DraftOf<"transaction">): Promise<Transaction> {
  const transaction = parseRecord("transaction", draft);
  if (!transaction.categoryId && !isOwnersMoney(transaction)) {
    transaction.categoryId = await ensurePreset(writer, transaction.bookId, fallbackPreset(transaction));
  }
  return writer.save("transaction", transaction);
}

async function categoryLike(
  writer: Writer,
  { bookId, categoryId }: Transaction,
  toBookId: string,
): Promise<string | null> {
  const category = categoryId && (await findRecord(writer.db, "category", bookId, categoryId));
  if (!category) return null;
  const { name, kind, color, preset } = category;
  const twin = await findCategory(writer, toBookId, { name, kind });
  if (twin) return twin.id;
  if (preset) return ensurePreset(writer, toBookId, preset as CategoryPreset);
  return (await saveCategory(writer, toBookId, { name, kind, color })).id;
}

/**
 * Files a transaction in another book: a delete there and a create here, since a record never changes its
 * book. Its category and party are found by name, or made.
 */
export async function moveTransaction(
  writer: Writer,
  bookId: string,
  id: string,
  toBookId: string,
): Promise<Transaction> {
  const { db } = writer;
  const [from, to] = [
    await getRecord(db, "book", bookId, bookId),
    await getRecord(db, "book", toBookId, toBookId),
  ];
  if (from.sample !== to.sample || from.id === to.id) throw new Refusal("wrongBook");
  if (from.currency !== to.currency) throw new Refusal("currencyDiffers");

  const transaction = await getRecord(db, "transaction", bookId, id);
  const party = transaction.partyId ? await findRecord(db, "party", bookId, transaction.partyId) : null;
  await writer.remove("transaction", bookId, [id]);
  return saveTransaction(writer, {
    ...transaction,
    id: newId(),
    bookId: toBookId,
    categoryId: await categoryLike(writer, transaction, toBookId),
    partyId: party && (await partyNamed(writer, toBookId, party.name, party.role)).id,
    settlesId: null,
  });
}
