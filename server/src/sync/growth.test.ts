import { ENTITIES, referrersOf } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { rowsOf } from "../db/database";
import { openInMemory } from "../db/embedded";
import { testApp, wire } from "../testing";

// Work is counted in blocks, not timed. The embedded database has one connection, so its counts are exact.

const server = await testApp({ database: await openInMemory() });
afterAll(server.close);

async function blocksRead(work) {
  const soFar = async () => {
    await rowsOf(server.db, sql`select pg_stat_force_next_flush()`);
    const [{ blocks }] = await rowsOf(
      server.db,
      sql`select sum(heap_blks_read + heap_blks_hit + idx_blks_read + idx_blks_hit)::int as blocks
        from pg_statio_user_tables where relname in ('records', 'activity')`,
    );
    return blocks;
  };
  const before = await soFar();
  await work();
  return (await soFar()) - before;
}

/** A book whose `size` sales have all been deleted, so that no search ends early at one of them. */
async function bookOf(size) {
  const owner = await server.user(true);
  const book = await owner.add("book");
  const bookId = book.id;
  const [cashier, clerk] = [
    await server.staffOf(owner, bookId, { addTx: true }),
    await server.staffOf(owner, bookId, { ledger: true }),
  ];
  const deletedAt = new Date().toISOString();
  const note = "a long note ".repeat(40);
  await owner.push(
    ...Array.from({ length: size }, () =>
      wire("transaction", example("transaction", { bookId, note, deletedAt })),
    ),
  );
  return { owner, cashier, clerk, book, bookId };
}

const fetchedAtOnce = async (user) => expect(await user.pull("", 100)).toMatchObject({ hasMore: false });

const JOBS = {
  "changing the currency": async ({ owner, book }) =>
    expect((await owner.push(wire("book", { ...book, currency: "JPY" }))).status).toBe(200),
  ...Object.fromEntries(
    ENTITIES.filter((entity) => referrersOf(entity).length > 0).map((entity) => [
      `deleting a ${entity}`,
      async ({ owner, bookId }) =>
        owner.push(wire(entity, await owner.add(entity, { bookId }), { op: "delete" })),
    ]),
  ),
  "adding and editing a sale": async ({ owner, cashier, bookId }) =>
    owner.push(wire("transaction", { ...(await cashier.add("transaction", { bookId })), note: "edited" })),
  "a page of the owner's pull": ({ owner }) => owner.pull("", 10),
  "a cashier's first pull": ({ cashier }) => fetchedAtOnce(cashier),
  "a ledger clerk's first pull": ({ clerk }) => fetchedAtOnce(clerk),
  "a page of Activity": ({ owner, bookId }) => owner.call("GET", `/books/${bookId}/activity?limit=10`),
  "a member's Activity": ({ cashier, bookId }) => cashier.call("GET", `/books/${bookId}/activity`),
  "asking what is lost": ({ owner, bookId }) =>
    owner.call("POST", `/books/${bookId}/lost`, { versions: [1, 2] }),
  "removing a member": ({ owner, clerk, bookId }) =>
    owner.call("DELETE", `/books/${bookId}/members/${clerk.id}`),
};

async function costsAt(size) {
  const [book, costs] = [await bookOf(size), {}];
  for (const [name, job] of Object.entries(JOBS)) costs[name] = await blocksRead(() => job(book));
  return costs;
}

const [small, large] = [await costsAt(10), await costsAt(5_000)];

// An index gains a level or two. Reading the large book would take hundreds of blocks.
test.each(Object.keys(JOBS))("%s does not grow with the book", (job) => {
  expect(large[job]).toBeLessThan(small[job] * 2 + 20);
});
