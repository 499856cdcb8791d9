import { example } from "@daybook/core/testing";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { rowsOf, uuids } from "../db/database";
import { pullAll, testApp, wire } from "../testing";
import { POSTGRES_URL } from "../testing/database";

const server = await testApp({ logTo: { write: () => undefined } });
afterAll(server.close);

/** Every other shop's sales are entered by its staff, so that one transaction passes through both kinds of policy. */
async function shops(count) {
  const made = [];
  for (let i = 0; i < count; i++) {
    const owner = await server.user(true);
    const bookId = (await owner.add("book")).id;
    const seller = i % 2 ? await server.staffOf(owner, bookId, { addTx: true }) : owner;
    // A token's first check takes long enough to part requests that were sent together.
    const { cursor } = await seller.pull();
    const sell = (more = {}, since = cursor) => {
      const sale = example("transaction", { bookId, ...more });
      const request = { deviceId: "till", since, changes: [wire("transaction", sale)] };
      return seller.call("POST", "/sync/push", request).then((answer) => ({ ...answer, sale }));
    };
    made.push({ owner, seller, bookId, sell });
  }
  return made;
}

async function transactionsBehind(answers) {
  const ids = uuids(answers.map(({ sale }) => sale.id));
  return (await rowsOf(server.db, sql`select distinct xmin::text from records where id = any(${ids})`))
    .length;
}

const statuses = (answers) => answers.map(({ status }) => status);

test("pushes that arrive together share a transaction, and each is stored as its own sender's", async () => {
  const all = await shops(6);
  const answers = await Promise.all(all.map(({ sell }) => sell()));
  expect(await transactionsBehind(answers)).toBeLessThanOrEqual(all.length / 2);
  for (const [i, { owner, seller, bookId }] of all.entries()) {
    const { sale, cursor } = answers[i];
    const sales = [...(await pullAll(owner)).values()].filter(({ entity }) => entity === "transaction");
    expect(sales).toMatchObject([{ id: sale.id, payload: { bookId, createdBy: seller.id } }]);
    expect((await seller.pull(cursor)).records).toEqual([]);
  }
});

test("sharing a transaction gives nobody the books or records of the others", async () => {
  const [first, second, third, fourth, fifth] = await shops(5);
  const party = await first.owner.add("party", { bookId: first.bookId });
  const answers = await Promise.all([
    second.sell({ bookId: first.bookId }),
    third.sell({ partyId: party.id }),
    fourth.sell({ id: party.id }),
    first.sell({ partyId: party.id }),
    fifth.sell(),
  ]);
  expect(statuses(answers)).toEqual([403, 403, 403, 200, 200]);
  expect(await transactionsBehind(answers.slice(3))).toBe(1);
  expect(answers.slice(0, 3).flatMap(({ records }) => records)).toEqual([]);
});

test("pushes to one book take turns, and no version is given twice", async () => {
  const [busy, other] = await shops(2);
  const answers = await Promise.all([busy, other, busy, busy].map(({ sell }) => sell()));
  const stored = await pullAll(busy.owner);
  const versions = [0, 2, 3].map((i) => stored.get(answers[i].sale.id).version);
  expect(versions).toEqual([0, 2, 3].map((i) => answers[i].accepted[0].version));
  expect(new Set(versions).size).toBe(3);
});

test("a push that fails takes none of the others with it", async () => {
  const [first, second, third, fourth] = await shops(4);
  await server.db.execute(sql`alter table records add check (payload->>'amountMinor' <> '131313')`);
  const refused = await Promise.all([first.sell(), second.sell({ amountMinor: 131_313 }), third.sell()]);
  expect(statuses(refused)).toEqual([200, 403, 200]);
  const ahead = `${fourth.bookId}_zzzzzzzzzz_0_1_0`;
  const turnedAway = await Promise.all([first.sell(), fourth.sell({}, ahead), third.sell({}, "unreadable")]);
  expect(statuses(turnedAway)).toEqual([200, 409, 400]);
});

test.runIf(POSTGRES_URL)("a book that is locked keeps only its own pushes waiting", async () => {
  const [locked, ...others] = await shops(3);
  let waiting;
  await server.db.transaction(async (tx) => {
    await tx.execute(sql`select from books where id = ${locked.bookId} for update`);
    waiting = locked.sell();
    expect(statuses(await Promise.all(others.map(({ sell }) => sell())))).toEqual([200, 200]);
  });
  expect((await waiting).status).toBe(200);
});
