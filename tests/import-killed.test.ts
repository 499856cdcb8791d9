import { newId } from "@daybook/core";
import { makeBackup } from "@daybook/store/backup";
import { testShop, testStore, TODAY } from "@daybook/store/testing";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { runUntil } from "../packages/store/src/testing/doomed";
import { contentsOf } from "../packages/store/src/testing/files";

const ROWS = 2_000;
const folder = mkdtempSync(join(tmpdir(), "daybook-killed-"));
afterAll(() => rmSync(folder, { recursive: true }));

const csv = () =>
  `Date,Party,Category,Amount\n${Array.from({ length: ROWS }, (_, i) => `2026-03-14,P${i % 9},C${i % 5},-${i + 1}`).join("\n")}`;

async function backup() {
  const { store, book } = await testShop({ name: "Stall" });
  const drafts = Array.from({ length: ROWS }, (_, i) => ({
    id: newId(),
    bookId: book.id,
    type: "sale",
    amountMinor: i + 1,
    date: TODAY,
  }));
  await store.write((w) => w.saveAll("transaction", drafts));
  return store.read((db) => makeBackup(db, null));
}

async function databaseWithOneSale(name) {
  const shop = await testShop({}, await testStore({ userId: "u1" }, join(folder, name)));
  await shop.record("sale", 100);
  await shop.store.close();
  return join(folder, name);
}

const attempt = (database, file, fatal = 0) =>
  runUntil(join(import.meta.dirname, "testing/killed-import.ts"), file, database, fatal);

it.each([
  ["an import", "rows.csv", csv],
  ["a restore", "books.daybook", backup],
])("%s is all or nothing when the app is killed", async (_, name, make) => {
  const file = join(folder, name);
  writeFileSync(file, await make());
  const whole = await databaseWithOneSale(`${name}.whole.db`);
  const statements = Number(attempt(whole, file).stdout);
  expect(contentsOf(whole).transactions).toHaveLength(ROWS + 1);

  const killed = await databaseWithOneSale(`${name}.killed.db`);
  const before = contentsOf(killed);
  // The last statement is the commit.
  for (const fatal of [Math.ceil(statements * 0.7), statements]) {
    expect(attempt(killed, file, fatal).signal).toBe("SIGKILL");
    expect(contentsOf(killed)).toEqual(before);
  }
});
