import { checkChange, ENTITIES, fieldsOf, newId, presetCategoryId, Refusal } from "@daybook/core";
import { asc } from "drizzle-orm";
import fc from "fast-check";
import { gunzipSync, gzipSync, strFromU8, strToU8 } from "fflate";
import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { copyBooks, inspectBackup, makeBackup, restoreBackup } from ".";
import { createBook, listBooks, listRecords, updateBook } from "..";
import { bookAccess, outbox } from "../schema/sync";
import { testShop, testStore, TODAY } from "../testing";
import { allRecords, fullBook, tableRows } from "./testing";

const backupOf = (store) => store.read((db) => makeBackup(db, store.userId));
const restore = (store, bytes) => store.write((w) => restoreBackup(w, bytes));
const edited = (bytes, edit) => gzipSync(strToU8(edit(strFromU8(gunzipSync(bytes)))));
const personal = (store, currency = "USD") =>
  store.write((w) => createBook(w, { kind: "personal", name: "Personal", currency }));

/** A store whose clock moves a second at each write. */
function tickingStore(options = {}) {
  return testStore({ now: () => new Date(Date.UTC(2026, 5, 15, 12, 0, tickingStore.seconds++)), ...options });
}
tickingStore.seconds = 0;

describe("backup, then restore", () => {
  it("leaves no entity out", async () => {
    const [from, to] = [await testStore(), await testStore()];
    await fullBook(from);
    await restore(to, await backupOf(from));
    const restored = await allRecords(to);
    for (const entity of ENTITIES) expect(restored[entity], entity).not.toEqual([]);
    expect(restored).toEqual(await allRecords(from));
    expect(await tableRows(to, "activity")).toEqual(await tableRows(from, "activity"));
  });

  it("changes no record and no figure, and changes nothing the second time", async () => {
    const line = fc.record({
      type: fc.constantFrom("sale", "costOfSales", "income", "expense", "gave", "got"),
      amount: fc.integer({ min: 1, max: 10 ** 12 }),
      party: fc.nat(2),
      day: fc.integer({ min: 10, max: 14 }),
      note: fc.string({ unit: "grapheme", maxLength: 8 }).filter((text) => !text.includes("\0")),
      deleted: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(line, { maxLength: 12 }),
      fc.boolean(),
      fc.boolean(),
      async (lines, closed, deleted) => {
        const shop = await testShop();
        const parties = [await shop.party("Amina"), await shop.party("कमला"), await shop.party("青山")];
        for (const { type, amount, party, day, note, deleted } of lines) {
          const [more, isEntry] = [
            { date: `2026-06-${day}`, note, partyId: parties[party].id },
            type.startsWith("g"),
          ];
          const { id } = await (isEntry
            ? shop.entry(parties[party], type, amount, more)
            : shop.record(type, amount, { ...more, paidMinor: 0 }));
          if (deleted)
            await shop.store.write((w) =>
              w.remove(isEntry ? "ledgerEntry" : "transaction", shop.book.id, [id]),
            );
        }
        await shop.store.write((w) =>
          w.remove("category", shop.book.id, [presetCategoryId(shop.book.id, "rent")]),
        );
        await shop.store.write((w) =>
          updateBook(w, shop.book.id, {
            closedThrough: closed ? "2026-06-12" : null,
            deletedAt: deleted ? w.now : null,
          }),
        );

        const [bytes, to] = [await backupOf(shop.store), await testStore()];
        await restore(to, bytes);
        expect(await restore(to, bytes)).toMatchObject({ added: 0, updated: 0 });
        for (const table of [
          "books",
          "categories",
          "parties",
          "transactions",
          "ledgerEntries",
          "ledgerLines",
          "dayTotals",
          "activity",
        ]) {
          expect(await tableRows(to, table), table).toEqual(await tableRows(shop.store, table));
        }
      },
    );
    await fc.assert(property, { numRuns: 25 });
  });

  it("holds a book of several pages", async () => {
    const { store, book } = await testShop();
    const drafts = Array.from({ length: 4_001 }, (_, i) => ({
      id: newId(),
      bookId: book.id,
      type: "expense",
      amountMinor: i + 1,
      date: TODAY,
    }));
    await store.write((w) => w.saveAll("transaction", drafts));
    expect((await inspectBackup(await backupOf(store))).books).toMatchObject([
      { book: { name: "Corner Bakery" }, counts: { transaction: 4_001 } },
    ]);
  });

  it("leaves out sample books and books in which the user is staff", async () => {
    const store = await testStore();
    await fullBook(store, { sample: true });
    const shared = await fullBook(store, { name: "Shared" });
    await store.write((w) =>
      w.db.insert(bookAccess).values({ bookId: shared.id, role: "staff", perms: {}, readOnly: false }),
    );
    expect((await inspectBackup(await backupOf(store))).books).toEqual([]);
  });
});

describe("restoring over a book in use", () => {
  it("keeps whichever version of a record is newer, deletions included", async () => {
    const shop = await testShop({}, await tickingStore());
    const [a, b, c] = [
      await shop.record("sale", 1),
      await shop.record("sale", 2),
      await shop.record("sale", 3),
    ];
    const other = await tickingStore();
    await restore(other, await backupOf(shop.store));
    await shop.store.write((w) => w.update("transaction", shop.book.id, a.id, { amountMinor: 10 }));
    await other.write((w) => w.update("transaction", shop.book.id, b.id, { amountMinor: 20 }));
    await other.write((w) => w.remove("transaction", shop.book.id, [c.id]));

    expect(await restore(other, await backupOf(shop.store))).toMatchObject({ added: 0, updated: 1 });
    const live = await other.read((db) => listRecords(db, "transaction", shop.book.id));
    expect(live.map((t) => t.amountMinor)).toEqual([10, 20]);
  });

  it.each(["here", "in the backup"])(
    "keeps a party that was deleted %s while the other side used it",
    async (where) => {
      const shop = await testShop({}, await tickingStore());
      const party = await shop.party("Amina");
      const other = await tickingStore();
      await restore(other, await backupOf(shop.store));
      await shop.entry(party, "gave", 500);
      await other.write((w) => w.remove("party", shop.book.id, [party.id]));
      const [from, to] = where === "here" ? [shop.store, other] : [other, shop.store];
      await restore(to, await backupOf(from));
      expect(await to.read((db) => listRecords(db, "party", shop.book.id))).toHaveLength(1);
    },
  );

  it("puts the personal book into the new device's empty one, in the backup's currency", async () => {
    const [from, to] = [await tickingStore(), await tickingStore()];
    await fullBook(from, { kind: "personal", name: "Personal", currency: "KES" });
    const { id } = await personal(to);
    await restore(to, await backupOf(from));
    const records = await allRecords(to);
    expect(records.book).toMatchObject([{ id, currency: "KES" }]);
    expect(records.category).toHaveLength((await allRecords(from)).category.length);
    expect(records.transaction).toMatchObject([
      { bookId: id, categoryId: presetCategoryId(id, "transport") },
    ]);
  });

  it.each([
    ["USD", 1],
    ["EUR", 2],
  ])("merges a personal book in %s only if the currencies agree", async (currency, books) => {
    const [from, to] = [await testStore(), await testStore()];
    await fullBook(from, { kind: "personal", currency });
    await fullBook(to, { kind: "personal" });
    await restore(to, await backupOf(from));
    await restore(to, await backupOf(from));
    expect(await to.read(listBooks)).toHaveLength(books);
    expect((await allRecords(to)).transaction).toHaveLength(2);
  });

  it("refuses to mix amounts of two currencies in one book", async () => {
    const shop = await testShop();
    const bytes = await backupOf(shop.store);
    await shop.store.write((w) => updateBook(w, shop.book.id, { currency: "JPY" }));
    await shop.record("sale", 5);
    await expect(restore(shop.store, bytes)).rejects.toMatchObject({ code: "backupCurrencyDiffers" });
  });
});

describe("restoring into an account", () => {
  it("queues every record in an order that the rules accept, though the book is closed", async () => {
    const [guest, account] = [await testStore(), await testStore({ userId: "u1" })];
    const book = await fullBook(guest);
    await guest.write((w) => updateBook(w, book.id, { closedThrough: TODAY }));
    await guest.read((db) => account.write((w) => copyBooks(db, w)));

    const server = new Map();
    for (const { entity, payload } of await account.read((db) =>
      db.select().from(outbox).orderBy(asc(outbox.seq)),
    )) {
      const context = {
        today: TODAY,
        book: server.get(book.id),
        holdsAmounts: () => false,
        bookIdOf: (_, id) => server.get(id)?.bookId,
      };
      checkChange({ entity, before: server.get(payload.id) ?? null, after: payload }, context);
      server.set(payload.id, payload);
    }
    expect(server.size).toBe(Object.values(await allRecords(guest)).flat().length);
    expect(server.get(book.id)).toMatchObject({ closedThrough: TODAY, ownerId: "u1" });
  });

  it("gives another account's records ids of their own, the same each time", async () => {
    const [from, to] = [await testStore({ userId: "u1" }), await testStore({ userId: "u2" })];
    await fullBook(from);
    await restore(to, await backupOf(from));
    expect(await restore(to, await backupOf(from))).toMatchObject({ added: 0 });
    const [theirs, ours] = [await allRecords(from), await allRecords(to)];
    const ids = new Set(
      Object.values(theirs)
        .flat()
        .map(({ id }) => id),
    );
    expect(
      Object.values(ours)
        .flat()
        .filter(({ id }) => ids.has(id)),
    ).toEqual([]);
    expect(ours.ledgerEntry[0].partyId).toBe(ours.party[0].id);
  });
});

describe("a file that cannot be restored", async () => {
  const source = await testStore();
  await fullBook(source);
  const bytes = await backupOf(source);

  it.each([
    ["a spreadsheet", strToU8("Date,Amount\n2026-01-01,12.50\n"), "notBackup"],
    ["another program's", gzipSync(strToU8('{"format":"other"}\n')), "notBackup"],
    ["cut short", bytes.subarray(0, bytes.length - 40), "backupDamaged"],
    [
      "wrong in its checksum",
      bytes.map((byte, i) => (i === bytes.length - 8 ? byte ^ 1 : byte)),
      "backupDamaged",
    ],
    ["of a newer format", edited(bytes, (text) => text.replace('"version":1', '"version":2')), "backupNewer"],
    [
      "with an unknown field",
      edited(bytes, (text) => text.replace('"targetMinor"', '"stretchMinor"')),
      "backupNewer",
    ],
    [
      "with a negative amount",
      edited(bytes, (text) => text.replace(",200000,", ",-200000,")),
      "backupDamaged",
    ],
  ])("is refused with nothing changed: %s", async (_, file, code) => {
    const store = await testStore();
    await expect(inspectBackup(file)).rejects.toMatchObject({ code });
    await expect(restore(store, file)).rejects.toMatchObject({ code });
    expect(Object.values(await allRecords(store)).flat()).toEqual([]);
  });

  it("gives a refusal or the true records, whichever bytes are changed", async () => {
    const whole = await inspectBackup(bytes);
    const property = fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(9_999), fc.nat(255)), { maxLength: 3 }),
      fc.nat(20_000),
      async (edits, length) => {
        const file = bytes.slice(0, length);
        for (const [at, byte] of edits) file[at % bytes.length] = byte;
        const result = await inspectBackup(file).catch((error) => error);
        if (!(result instanceof Refusal)) expect(result).toEqual(whole);
      },
    );
    await fc.assert(property, { numRuns: 300 });
  });

  it("gives a refusal or a restore, whichever value is changed", async () => {
    const store = await testStore();
    const property = fc.asyncProperty(fc.nat(), fc.jsonValue({ maxDepth: 1 }), async (at, value) => {
      const file = edited(bytes, (text) => {
        const values = [...text.matchAll(/"[^"]*"|\b\d+\b|null|false/g)];
        const { index, 0: old } = values[at % values.length];
        return text.slice(0, index) + JSON.stringify(value) + text.slice(index + old.length);
      });
      await restore(store, file).catch((error) => expect(error).toBeInstanceOf(Refusal));
    });
    await fc.assert(property, { numRuns: 200 });
  });
});

describe("the backup that version 1 wrote", () => {
  const bytes = readFileSync(new URL("testing/version-1.daybook", import.meta.url));

  it("opens whole", async () => {
    const store = await testStore();
    await restore(store, bytes);
    const records = await allRecords(store);
    for (const entity of ENTITIES) expect(records[entity], entity).not.toEqual([]);
    expect(records.book.map(({ name, currency }) => [name, currency])).toEqual([
      ["Personal", "JPY"],
      ["Corner Bakery", "USD"],
    ]);
    expect(records.transaction.map(({ amountMinor }) => amountMinor)).toEqual([10_000, 10_000]);
  });

  it("has today's fields, so BACKUP_VERSION must rise and a new fixture be kept when one is added", () => {
    const pages = strFromU8(gunzipSync(bytes))
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    const fields = {
      book: Object.keys(pages[0].books[0]),
      ...Object.fromEntries(pages.map((page) => [page.entity, page.fields])),
    };
    for (const entity of ENTITIES) expect(fields[entity], entity).toEqual(fieldsOf(entity));
  });
});
