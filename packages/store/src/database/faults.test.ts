import { example } from "@daybook/core/testing";
import Database from "better-sqlite3";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { heldBy } from "../testing/fixtures/held";
import { listTransactions, openStore } from "..";
import MIGRATIONS from "../migrations/scripts.json";
import { nodeDriver } from "../node";
import { testShop, testStore } from "../testing";
import { runUntil } from "../testing/doomed";
import { contentsOf } from "../testing/files";

const folder = mkdtempSync(join(tmpdir(), "daybook-faults-"));
afterAll(() => rmSync(folder, { recursive: true }));

async function fileWithOneSale(name) {
  const shop = await testShop({}, await testStore({ userId: "u1" }, join(folder, name)));
  await shop.record("sale", 100, { partyId: (await shop.party("Amina")).id, paidMinor: 0 });
  await shop.store.close();
  return join(folder, name);
}

const TASKS = join(import.meta.dirname, "../testing/killed.ts");

test.each(["save", "migration"])("a %s is all or nothing when the app is killed", async (task) => {
  const file = await fileWithOneSale(`${task}.db`);
  const [bytes, before] = [readFileSync(file), contentsOf(file)];
  writeFileSync(`${file}.whole`, bytes);
  const steps = Number(runUntil(TASKS, task, `${file}.whole`, 0).stdout);
  expect(contentsOf(`${file}.whole`)).not.toEqual(before);

  // The last step is the commit.
  for (const fatal of new Set([Math.ceil(steps / 2), steps])) {
    expect(runUntil(TASKS, task, file, fatal).signal).toBe("SIGKILL");
    expect(contentsOf(file)).toEqual(before);
  }
});

test("a full disk is named, leaves what was stored, and is no obstacle once there is room", async () => {
  const driver = nodeDriver(join(folder, "full.db"));
  const { store, book, record } = await testShop({}, await openStore(driver));
  await record("sale", 100);
  const many = Array.from({ length: 3000 }, () => example("transaction", { bookId: book.id }));
  const count = async () => (await store.read((db) => listTransactions(db, book, {}, { limit: -1 }))).length;

  await driver.exec("pragma max_page_count = 1");
  await expect(store.write((w) => w.saveAll("transaction", many))).rejects.toMatchObject({
    code: "storageFull",
  });
  expect(await count()).toBe(1);
  await driver.exec("pragma max_page_count = 100000");
  await store.write((w) => w.saveAll("transaction", many));
  expect(await count()).toBe(3001);
});

test("a file that is no database is named as unavailable, and left as it is", async () => {
  const file = join(folder, "damaged.db");
  writeFileSync(file, "not a database".repeat(100));
  await expect(testStore({}, file)).rejects.toMatchObject({ code: "storageUnavailable" });
  expect(readFileSync(file, "utf8")).toBe("not a database".repeat(100));
});

test.each(["0.1.0"])("a database written by release %s opens whole", async (release) => {
  const fixture = join(import.meta.dirname, "../testing/fixtures", release);
  const file = join(folder, `${release}.db`);
  writeFileSync(file, brotliDecompressSync(readFileSync(`${fixture}.db.br`)));
  const held = await heldBy(await testStore({ userId: "owner" }, file));
  expect(held).toMatchObject(JSON.parse(readFileSync(`${fixture}.json`, "utf8")));
  expect(held).toMatchObject({ owed: { total: "2500" }, netProfit: "20000", found: [{ open: 2500 }] });
});

test("a database from a newer release is refused untouched", async () => {
  const file = await fileWithOneSale("newer.db");
  new Database(file).exec(`pragma user_version = ${MIGRATIONS.length + 1}`).close();
  const bytes = readFileSync(file);
  await expect(testStore({}, file)).rejects.toMatchObject({ code: "newerDatabase" });
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

test("writes that overlap run one after another, and one that fails takes no other with it", async () => {
  const { store, book, record } = await testShop();
  const outcomes = await Promise.allSettled([record("sale", 1), record("sale", 0), record("sale", 3)]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(await store.read((db) => listTransactions(db, book))).toMatchObject([
    { amountMinor: 3 },
    { amountMinor: 1 },
  ]);
});
