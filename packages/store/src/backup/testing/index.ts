import { ENTITIES, newId, presetCategoryId } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { sql } from "drizzle-orm";
import { createBook } from "../..";
import { selectRecords } from "../../database/records";

/** Every record of a store, by entity. */
export async function allRecords(store) {
  const records = {};
  for (const entity of ENTITIES)
    records[entity] = await store.read((db) => selectRecords(db, entity, sql`order by id`));
  return records;
}

/** The rows of a table, whatever their order. */
export const tableRows = async (store, table) =>
  (await store.read((db) => db.values(sql.raw(`select * from ${table}`))))
    .map((row) => JSON.stringify(row))
    .sort();

/** A book with one record of every entity. */
export async function fullBook(store, fields = {}) {
  return store.write(async (writer) => {
    const book = await createBook(writer, {
      kind: "business",
      name: "Corner Bakery",
      currency: "USD",
      ...fields,
    });
    const links = {
      partyId: newId(),
      loanId: newId(),
      billId: newId(),
      categoryId: presetCategoryId(book.id, "transport"),
    };
    const ids = { party: links.partyId, loan: links.loanId, bill: links.billId };
    for (const entity of ENTITIES.slice(1)) {
      await writer.save(entity, example(entity, { ...links, id: ids[entity] ?? newId(), bookId: book.id }));
    }
    return { ...book, ...links };
  });
}
