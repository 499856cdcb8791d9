import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { openStore } from "..";
import { nodeDriver } from "../node";

/** A store whose writes take a turn of the event loop, as they do in the app. */
async function slowStore() {
  const driver = nodeDriver(":memory:");
  const run = (...statement) =>
    new Promise((resolve) => setTimeout(resolve, 1)).then(() => driver.run(...statement));
  const store = await openStore({ ...driver, run });
  await driver.exec("create table numbers (n integer primary key)");
  return {
    store,
    numbers: async () => (await store.read((db) => db.values(sql`select n from numbers`))).flat(),
  };
}

const add = (db, n) => db.run(sql`insert into numbers values (${n})`);

test("a query sees the write before it, and the last write is in the commit", async () => {
  const { store, numbers } = await slowStore();
  await store.write(async ({ db }) => {
    await add(db, 1);
    await add(db, (await db.values(sql`select max(n) + 1 from numbers`))[0][0]);
  });
  expect(await numbers()).toEqual([1, 2]);
});

test.each([
  ["the last write fails", [1, 1]],
  ["a write in the middle fails", [1, 1, 2, 3]],
  ["the work throws with a write under way", [1, 2, "throw"]],
])("nothing is stored when %s, and the next write is sound", async (_, steps) => {
  const { store, numbers } = await slowStore();
  const failing = store.write(async ({ db }) => {
    for (const step of steps) await (step === "throw" ? Promise.reject(new Error("Refused")) : add(db, step));
  });
  await expect(failing).rejects.toThrow();
  await store.write(({ db }) => add(db, 9));
  expect(await numbers()).toEqual([9]);
});
