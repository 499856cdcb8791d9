import { newId } from "@daybook/core";
import { createBook, findParty, findTransaction, saveEntry, saveTransaction } from "..";
import { openNodeStore } from "../node";

export const TODAY = "2026-06-15";

/** A store in memory whose clock stands at TODAY. */
export const testStore = (options = {}, file = undefined) =>
  openNodeStore(file, { now: () => new Date(2026, 5, 15, 12), ...options });

/** A business book with short ways to write to it and read from it. */
export async function testShop(fields = {}, given = undefined) {
  const store = given ?? (await testStore());
  const book = await store.write((w) =>
    createBook(w, { kind: "business", name: "Corner Bakery", currency: "USD", ...fields }),
  );
  const base = () => ({ id: newId(), bookId: book.id, date: TODAY });
  return {
    store,
    book,
    party: (name, more = {}) =>
      store.write((w) => w.save("party", { ...base(), name, role: "customer", ...more })),
    record: (type, amountMinor, more = {}) =>
      store.write((w) => saveTransaction(w, { ...base(), type, amountMinor, ...more })),
    entry: (party, direction, amountMinor, more = {}) =>
      store.write((w) => saveEntry(w, { ...base(), partyId: party.id, direction, amountMinor, ...more })),
    balance: async (party) => (await store.read((db) => findParty(db, book.id, party.id))).balance,
    row: (transaction) => store.read((db) => findTransaction(db, book.id, transaction.id)),
  };
}
