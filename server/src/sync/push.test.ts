import { ENTITIES, fieldsOf, newId, parseRecord, personalBookId, SYNC_LIMITS } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { pullAll, testApp, wire } from "../testing";

const log = [];
const server = await testApp({ logTo: { write: (line) => log.push(line) } });
afterAll(server.close);

async function shop(fields = {}) {
  const owner = await server.user(true);
  const book = await owner.add("book", fields);
  const sale = (more = {}) => example("transaction", { bookId: book.id, ...more });
  const stored = async ({ id }) => (await pullAll(owner)).get(id)?.payload;
  return { owner, book, bookId: book.id, sale, stored };
}

const reasons = ({ rejected }) => rejected.map(({ reason }) => reason);

test("a client that sends only the required fields is understood, and leaves the others as they are", async () => {
  const { owner, bookId, stored } = await shop();
  const party = await owner.add("party", { bookId, note: "kept" });
  const bare = {
    id: party.id,
    bookId,
    name: "Amina Y.",
    role: "customer",
    contact: null,
    syncState: "pending",
  };
  const { accepted } = await owner.push(wire("party", bare, { op: "update", changeId: "1" }));
  expect(accepted).toEqual([{ changeId: "1", version: expect.any(Number) }]);
  expect(await stored(party)).toMatchObject({ name: "Amina Y.", note: "kept" });
  await owner.push({ ...wire("party", party), op: "delete", payload: undefined });
  expect(await stored(party)).toMatchObject({ name: "Amina Y.", deletedAt: expect.any(String) });
});

test("the server sets createdBy and ownerId", async () => {
  const { owner, book, bookId, stored } = await shop({ ownerId: "another" });
  const staff = await server.staffOf(owner, bookId, { addTx: true });
  const sale = example("transaction", { bookId, createdBy: owner.id });
  await staff.push(wire("transaction", sale, { carried: true }));
  expect([(await stored(book)).ownerId, (await stored(sale)).createdBy]).toEqual([owner.id, staff.id]);
});

test("a change is judged against the stored row, whatever its op says", async () => {
  const { owner, bookId, sale, stored } = await shop();
  const kept = await owner.add("transaction", { bookId, amountMinor: 10 });
  const adder = await server.staffOf(owner, bookId, { addTx: true });
  const editor = await server.staffOf(owner, bookId, { editTx: true });
  const deleter = await server.staffOf(owner, bookId, { deleteTx: true });
  const deletedAt = new Date().toISOString();

  for (const [staff, payload, more] of [
    [adder, { ...kept, amountMinor: 1 }, { op: "create" }],
    [adder, kept, { op: "create" }],
    [editor, { ...kept, deletedAt }, { op: "update" }],
    [deleter, sale({ deletedAt }), { op: "delete" }],
    [deleter, { ...kept, amountMinor: 1, deletedAt }, { op: "delete", carried: true }],
  ]) {
    expect(reasons(await staff.push(wire("transaction", payload, more)))).toEqual(["notAllowed"]);
  }
  await deleter.push(wire("transaction", { ...kept, amountMinor: 1 }, { op: "delete" }));
  expect((await deleter.push(wire("transaction", kept, { op: "update" }))).status).toBe(200);
  expect(await stored(kept)).toMatchObject({ amountMinor: 10, deletedAt: null });
});

test("a record and its references stay inside their book", async () => {
  const { owner, bookId, sale, stored } = await shop();
  const { id: otherId } = await owner.add("book");
  const outsider = await owner.add("party", { bookId: otherId });
  const kept = await owner.add("transaction", { bookId });
  const answer = await owner.push(
    wire("transaction", { ...kept, bookId: otherId }),
    wire("transaction", sale({ partyId: outsider.id })),
    wire("transaction", sale({ partyId: kept.id })),
    wire("party", example("party", { id: kept.id, bookId })),
  );
  expect(reasons(answer)).toEqual(["wrongBook", "referenceMissing", "referenceMissing", "wrongBook"]);

  const stranger = await shop();
  const taken = await stranger.owner.push(
    wire("transaction", { ...kept, bookId: stranger.bookId }),
    wire("book", example("book", { id: personalBookId(owner.id) })),
    wire("book", example("book", { id: kept.id })),
  );
  expect([reasons(taken), taken.records]).toEqual([["notAllowed", "notAllowed", "notAllowed"], []]);
  expect(await stored(kept)).toMatchObject({ bookId });
});

test("a 403 refuses only the changes that it lists, each with its cause", async () => {
  const { owner, sale, stored } = await shop({ closedThrough: "2020-12-31" });
  const [first, last] = [sale(), sale()];
  const answer = await owner.push(
    wire("transaction", first),
    wire("transaction", { ...sale(), amountMinor: 0 }),
    wire("transaction", sale({ date: "2020-12-31" })),
    wire("transaction", sale({ date: "2999-01-01" })),
    wire("book", example("book", { id: newId(), sample: true })),
    wire("member", sale()),
    wire("activity", sale()),
    null,
    wire("transaction", last),
  );
  expect([answer.status, answer.accepted.length]).toEqual([403, 2]);
  expect(reasons(answer)).toEqual([
    ...["amountNotPositive", "periodClosed", "dateTooFar", "sampleStays"],
    ...["invalidValue", "invalidValue", "invalidValue"],
  ]);
  expect(await stored(last)).toBeDefined();
});

test("the currency locks once the book holds an amount, also within one push", async () => {
  const { owner, book, sale } = await shop();
  const inYen = () => wire("book", { ...book, currency: "JPY" });
  const sold = sale();
  expect(reasons(await owner.push(wire("transaction", sold), inYen()))).toEqual(["currencyLocked"]);
  expect(reasons(await owner.push(inYen()))).toEqual(["currencyLocked"]);
  expect(reasons(await owner.push(wire("transaction", sold, { op: "delete" }), inYen()))).toEqual([]);
});

test("a stamp in the future counts as its time of arrival", async () => {
  const { owner, bookId, stored } = await shop();
  const sale = await owner.add("transaction", { bookId });
  await owner
    .otherDevice()
    .push(wire("transaction", { ...sale, amountMinor: 10 }, { updatedAt: "2999-01-01T00:00:00Z" }));
  await owner.otherDevice().push(wire("transaction", { ...sale, amountMinor: 12 }));
  expect((await stored(sale)).amountMinor).toBe(12);
});

test("a change that is sent twice, in one push or in two, is applied once", async () => {
  const { owner, bookId, sale } = await shop();
  const change = wire("transaction", sale());
  const { accepted } = await owner.push(change, change);
  expect([accepted[1], ...(await owner.push(change)).accepted]).toEqual([accepted[0], accepted[0]]);
  expect((await owner.call("GET", `/books/${bookId}/activity`)).activity).toHaveLength(2);
  expect(reasons(await owner.push(wire("transaction", sale(), { changeId: change.changeId })))).toEqual([
    "invalidValue",
  ]);
});

test.each([
  ["changed nothing", 10],
  ["was refused", 11],
])("a change that %s does not undo the next one when it is sent again", async (_, amountMinor) => {
  const { owner, book, bookId, stored } = await shop();
  const sale = await owner.add("transaction", { bookId, amountMinor: 10, date: "2026-01-05" });
  const update = (entity, record) => wire(entity, record, { op: "update" });
  if (amountMinor !== 10) await owner.push(update("book", { ...book, closedThrough: "2026-01-31" }));
  const first = update("transaction", { ...sale, amountMinor });
  const rest = [update("book", book), update("transaction", { ...sale, amountMinor: 12 })];
  const { accepted, rejected } = await owner.push(first, ...rest);
  const lines = (await owner.call("GET", `/books/${bookId}/activity`)).activity;

  // After a lost reply, a device may send a smaller batch.
  const again = await owner.push(first);
  expect(again.rejected).toEqual(rejected);
  expect(again.accepted.map(({ unchanged }) => unchanged)).toEqual(
    accepted.slice(0, -2).map(({ unchanged }) => unchanged),
  );
  expect(rejected).toHaveLength(amountMinor - 10);
  await owner.push(...rest);
  expect(await stored(sale)).toMatchObject({ amountMinor: 12 });
  expect((await owner.call("GET", `/books/${bookId}/activity`)).activity).toEqual(lines);
  expect(lines.filter(({ entityId }) => entityId === sale.id).map(({ action }) => action)).toEqual([
    "update",
    "create",
  ]);
});

test("a refused edit that was taken back in the same push stays refused when both are sent again", async () => {
  const { owner, book, bookId, stored } = await shop();
  const sale = await owner.add("transaction", { bookId, amountMinor: 10, date: "2026-01-05" });
  const update = (entity, record) => wire(entity, record, { op: "update" });
  await owner.push(update("book", { ...book, closedThrough: "2026-01-31" }));
  const changes = [99, 10].map((amountMinor) => update("transaction", { ...sale, amountMinor }));
  expect(reasons(await owner.push(...changes))).toEqual(["periodClosed"]);

  await owner.push(update("book", book));
  expect(reasons(await owner.push(...changes))).toEqual(["periodClosed"]);
  expect(await stored(sale)).toMatchObject({ amountMinor: 10 });
});

test("a change that changed nothing, and whose request arrives again late, does not undo a later push", async () => {
  const { owner, bookId, stored } = await shop();
  const sale = await owner.add("transaction", { bookId, amountMinor: 10 });
  const { cursor } = await owner.pull();
  const idle = wire("transaction", sale, { op: "update" });
  expect((await owner.push(idle)).accepted).toMatchObject([{ unchanged: true }]);
  expect(await owner.pull(cursor)).toMatchObject({ cursor, records: [], activity: [] });

  await owner.push(wire("transaction", { ...sale, amountMinor: 12 }, { op: "update" }));
  expect(await owner.push(idle)).toMatchObject({
    accepted: [{ unchanged: true }],
    records: [{ payload: { amountMinor: 12 } }],
  });
  expect(await stored(sale)).toMatchObject({ amountMinor: 12 });
});

test("a refused edit whose request arrives again late, once it is allowed, loses to the device's later edit", async () => {
  const { owner, book, bookId, stored } = await shop();
  const sale = await owner.add("transaction", { bookId, amountMinor: 10, date: "2026-01-05" });
  await owner.push(wire("book", { ...book, closedThrough: "2026-01-31" }, { op: "update" }));
  const { cursor: since, records } = await owner.pull();
  const baseVersion = records.find(({ id }) => id === sale.id).version;
  const edit = (amountMinor, updatedAt) =>
    wire("transaction", { ...sale, amountMinor }, { baseVersion, updatedAt });
  const push = (...changes) => owner.call("POST", "/sync/push", { deviceId: bookId, since, changes });
  const late = edit(11, "2026-02-01T09:00:00.000Z");
  expect(reasons(await push(late))).toEqual(["periodClosed"]);

  await owner.push(wire("book", book, { op: "update" }));
  // Within one push the order counts, and not the clock, also after a lost reply.
  const edits = [3, 2, 1].map((minute) => edit(12 + minute, `2026-02-01T09:0${minute}:00.000Z`));
  await push(edits[0]);
  expect((await push(...edits)).activity.filter(({ details }) => details.loser)).toEqual([]);
  const { activity } = await push(late);
  expect(await stored(sale)).toMatchObject({ amountMinor: 13 });
  expect(activity).toMatchObject([{ details: { loser: { amountMinor: 11 } } }]);
});

test("a payment brings back its deleted bill, and the bill its category", async () => {
  const { owner, bookId, stored } = await shop();
  const category = await owner.add("category", { bookId });
  const bill = await owner.add("bill", { bookId, categoryId: category.id });
  await owner.push(wire("bill", bill, { op: "delete" }), wire("category", category, { op: "delete" }));
  expect((await stored(category)).deletedAt).not.toBeNull();
  await (
    await server.staffOf(owner, bookId, { bills: true })
  ).add("billPayment", { bookId, billId: bill.id });
  expect([(await stored(bill)).deletedAt, (await stored(category)).deletedAt]).toEqual([null, null]);
});

test("repayments that together pass the principal are kept", async () => {
  const { owner, bookId, stored } = await shop();
  const loan = await owner.add("loan", { bookId, principalMinor: 100 });
  for (const phone of [owner, owner.otherDevice()]) {
    expect(
      await stored(await phone.add("repayment", { bookId, loanId: loan.id, amountMinor: 70 })),
    ).toBeDefined();
  }
});

test("a change that only the database refuses is rejected alone, and logged without its amount", async () => {
  const { owner, sale } = await shop();
  await server.db.execute(
    sql`alter table records add constraint unlucky check (payload->>'amountMinor' <> '131313')`,
  );
  const changes = [1, 2, 131_313, 4, 5, 131_313, 7].map((amountMinor) =>
    wire("transaction", sale({ amountMinor })),
  );
  const answer = await owner.push(...changes);
  await server.db.execute(sql`alter table records drop constraint unlucky`);
  expect(answer.rejected).toMatchObject([2, 5].map((i) => ({ id: changes[i].id, reason: "unexpected" })));
  expect(answer.accepted).toHaveLength(5);
  expect(log.join()).toContain("23514");
  expect(log.splice(0).join()).not.toContain("131313");
});

test("a push past a stated limit is refused at once", async () => {
  const { owner, sale } = await shop();
  const tooMany = await owner.push(...Array(SYNC_LIMITS.batch + 1).fill(null));
  expect(tooMany).toMatchObject({ status: 413, code: "batchTooLarge", values: { limit: SYNC_LIMITS.batch } });
  const tooLarge = await owner.push(
    wire("transaction", { ...sale(), note: "x".repeat(SYNC_LIMITS.bodyBytes) }),
  );
  expect(tooLarge).toMatchObject({ status: 413, code: "requestTooLarge" });
  const books = Array.from({ length: SYNC_LIMITS.books }, () =>
    wire("book", example("book", { id: newId() })),
  );
  expect(reasons(await owner.push(...books))).toEqual(["tooManyBooks", "tooManyBooks"]);
  expect((await owner.pull((await owner.pull()).cursor)).records).toEqual([]);
});

test("whatever is pushed gets an answer or a refusal, and what is stored can be read back", async () => {
  const { owner, book, bookId } = await shop();
  const parents = { bookId };
  for (const entity of ["category", "party", "loan", "bill"])
    parents[`${entity}Id`] = (await owner.add(entity, { bookId })).id;
  const staff = await server.staffOf(owner, bookId, { addTx: true, deleteTx: true, bills: true });
  const ids = [...Object.values(parents), ...Array.from({ length: 20 }, newId)];
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
    fc.constantFrom(...ids, ...ENTITIES, "create", "delete", undefined, null, true),
    fc.constantFrom(
      "\0",
      "\ud800",
      "\\u0000",
      "'; --",
      "constructor",
      1e12 + 1,
      2 ** 53,
      1e308,
      -1,
      0.5,
      "2026-02-30",
    ),
    fc.constantFrom(
      "0000-01-01T00:00:00+23:59",
      "9999-12-31T23:59:59-23:59",
      "2026-01-01T00:00:00.123456789Z",
    ),
  );
  const envelope = [
    "id",
    "entity",
    "op",
    "payload",
    "updatedAt",
    "changeId",
    "baseVersion",
    "currency",
    "carried",
  ];
  const spoil = (fields, maxLength) =>
    fc.array(fc.tuple(fc.constantFrom(...fields), odd), { maxLength }).map(Object.fromEntries);
  const change = fc.constantFrom(...ENTITIES).chain((entity) =>
    fc
      .tuple(fc.constantFrom(...ids), spoil(fieldsOf(entity), 2), spoil(envelope, 1))
      .map(([id, fields, more]) => {
        const record = entity === "book" ? book : example(entity, { ...parents, id });
        return { ...wire(entity, { ...record, ...fields }), ...more };
      }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof({ arbitrary: change, weight: 12 }, odd), { maxLength: 40, size: "max" }),
      fc.boolean(),
      async (changes, byOwner) => {
        const answer = await (byOwner ? owner : staff).push(...changes);
        expect(answer.accepted.length + answer.rejected.length).toBe(changes.length);
        expect(reasons(answer)).not.toContain("unexpected");
        for (const { entity, payload } of (await pullAll(owner)).values())
          expect(parseRecord(entity, payload)).toEqual(payload);
        await owner.push(wire("book", book));
      },
    ),
    { endOnFailure: true },
  );
  await fc.assert(
    fc.asyncProperty(spoil(["deviceId", "changes", "since"], 2), async (more) => {
      expect([200, 400, 403]).toContain(
        (await owner.call("POST", "/sync/push", { deviceId: "a", changes: [], ...more })).status,
      );
    }),
  );
  expect(log).toEqual([]);
});
