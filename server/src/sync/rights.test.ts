import { byId, ENTITIES, newId, RIGHTS, traitsOf } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { sql } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";
import { actAs, asJson, rowsOf, sqlStateOf } from "../db/database";
import { migrate } from "../db/migrate";
import { pullAll, testApp, wire } from "../testing";

// The rights, written out again by hand, so that a slip in core's table cannot agree with itself.
const anyone = () => true;
const nobody = () => false;
const all = (test) => ({ read: test, create: test, update: test, delete: test });
const readsSales = (p) => p.editTx || p.deleteTx || p.viewReports;
const sale = { read: readsSales, create: (p) => p.addTx, update: (p) => p.editTx, delete: (p) => p.deleteTx };
const forgiving = {
  read: (p) => readsSales(p) || p.ledger,
  create: (p) => p.ledger && p.addTx,
  update: (p) => p.ledger && p.editTx,
  delete: (p) => p.ledger && p.deleteTx,
};
const details = { contact: "555 0100", note: "slow payer", creditLimitMinor: 500 };

const CASES = [
  { entity: "book", ...all(nobody), read: anyone, edit: { name: "Renamed" } },
  { entity: "category", ...all(nobody), read: anyone, create: (p) => p.addTx, edit: { name: "Renamed" } },
  { entity: "party", ...all((p) => p.ledger), fields: details, edit: { name: "Renamed" } },
  {
    entity: "party",
    kind: "by name",
    ...all((p) => p.ledger),
    create: (p) => p.ledger || p.addTx,
    edit: { name: "Renamed" },
  },
  { entity: "transaction", ...sale, fields: { partyId: null } },
  { entity: "transaction", kind: "with a party", ...sale, read: (p) => readsSales(p) || p.ledger },
  { entity: "transaction", kind: "written off", ...forgiving, fields: { type: "expense", flag: "writeOff" } },
  { entity: "transaction", kind: "discounted", ...forgiving, fields: { flag: "discount" } },
  {
    entity: "ledgerEntry",
    ...all((p) => p.ledger),
    update: (p) => p.ledger && p.editTx,
    delete: (p) => p.ledger && p.deleteTx,
  },
  { entity: "partyNotice", ...all((p) => p.ledger), edit: { balance: "7" } },
  { entity: "loan", ...all((p) => p.loans) },
  { entity: "repayment", ...all((p) => p.loans) },
  { entity: "bill", ...all((p) => p.bills) },
  { entity: "billPayment", ...all((p) => p.bills) },
  { entity: "budget", ...all(nobody), read: (p) => p.viewReports },
  { entity: "goal", ...all(nobody), read: (p) => p.viewReports },
];
const ACTIONS = ["read", "create", "update", "delete"];

const only = (...rights) => Object.fromEntries(rights.map((right) => [right, true]));
const PEOPLE = [
  ...[[], ...RIGHTS.map((right) => [right]), RIGHTS].map((rights) => ({ perms: only(...rights) })),
  ...RIGHTS.map((lacking) => ({ perms: only(...RIGHTS.filter((right) => right !== lacking)) })),
  ...["addTx", "editTx", "deleteTx"].map((right) => ({ perms: only("ledger", right) })),
  ...["owner", "lapsed", "removed", "invited", "stranger"].map((standing) => ({
    standing,
    perms: only(...RIGHTS),
  })),
].map((person) => ({ ...person, name: person.standing ?? `staff with [${Object.keys(person.perms)}]` }));

function isAllowed({ standing, perms }, rule, action) {
  if (standing === "owner") return true;
  if (standing && !(standing === "lapsed" && action === "read")) return false;
  return Boolean(rule[action](perms));
}

const server = await testApp({ environment: { DAYBOOK_LOG: "silent" } });
afterAll(server.close);

/** A book with three records of each case: one each to read, to edit and to delete. */
async function setUp({ standing, perms }) {
  const owner = await server.user(true);
  const book = await owner.add("book");
  const parents = {};
  for (const entity of ["category", "party", "loan", "bill"])
    parents[entity] = await owner.add(entity, { bookId: book.id });
  const make = ({ entity, fields }) => {
    if (entity === "book") return book;
    const references = Object.entries(traitsOf(entity).references ?? {}).map(([field, to]) => [
      field,
      parents[to].id,
    ]);
    return example(entity, { id: newId(), bookId: book.id, ...Object.fromEntries(references), ...fields });
  };
  const checks = CASES.flatMap((rule) =>
    // Anyone may make a book: it is then their own.
    ACTIONS.filter((action) => rule.entity !== "book" || action !== "create").map((action) => {
      const edit = rule.edit ?? { [traitsOf(rule.entity).amount]: 7 };
      const change = { update: edit, delete: { deletedAt: new Date().toISOString() } }[action];
      return {
        rule,
        action,
        change,
        record: make(rule),
        label: `${action} ${rule.entity} ${rule.kind ?? ""}`,
      };
    }),
  );
  const stored = checks.filter(({ rule, action }) => action !== "create" && rule.entity !== "book");
  expect((await owner.push(...stored.map(({ rule, record }) => wire(rule.entity, record)))).status).toBe(200);

  const isOutside = standing === "invited" || standing === "stranger";
  const user =
    standing === "owner"
      ? owner
      : isOutside
        ? await server.user()
        : await server.staffOf(owner, book.id, perms);
  if (standing === "invited")
    await owner.call("POST", `/books/${book.id}/members`, { email: user.email, perms });
  if (standing === "removed") await owner.call("DELETE", `/books/${book.id}/members/${user.id}`);
  if (standing === "lapsed") await owner.call("PUT", "/account/premium", { active: false });
  // Nothing more can be added to a book once it is deleted.
  return {
    user,
    book,
    checks: checks.sort((a, b) => (a.rule.entity === "book") - (b.rule.entity === "book")),
  };
}

/** Runs a statement under the policies and undoes it. A refusal gives no rows. */
async function tryAs(user, statement) {
  let rows = [];
  await server.db
    .transaction(async (tx) => {
      await actAs(tx, user.id);
      rows = await rowsOf(tx, statement).catch((error) =>
        sqlStateOf(error) === "42501" ? null : Promise.reject(error),
      );
      throw "undo";
    })
    .catch((error) => error === "undo" || Promise.reject(error));
  return rows;
}

async function allowsInSql(user, { rule, action, record, change }) {
  if (action === "read")
    return (await tryAs(user, sql`select from records where id = ${record.id}`)).length === 1;
  if (action === "create") {
    const payload = asJson({ ...record, createdBy: user.id });
    return (
      null !==
      (await tryAs(
        user,
        sql`insert into records (id, book_id, version, entity, payload)
      values (${record.id}, ${record.bookId}, 1, ${rule.entity}, ${payload})`,
      ))
    );
  }
  const update = sql`update records set payload = payload || ${asJson(change)} where id = ${record.id} returning 1`;
  return (await tryAs(user, update))?.length === 1;
}

test("the table has every entity", () => {
  expect([...new Set(CASES.map(({ entity }) => entity))].sort()).toEqual([...ENTITIES].sort());
});

describe.each(PEOPLE)("$name", (person) => {
  test("may do exactly what the table says, in raw SQL and through the API", async () => {
    const { user, book, checks } = await setUp(person);
    const verdicts = async (allows) => {
      const found = {};
      for (const check of checks) found[check.label] = await allows(check);
      return found;
    };
    const expected = await verdicts(({ rule, action }) => isAllowed(person, rule, action));
    expect(await verdicts((check) => allowsInSql(user, check))).toEqual(expected);

    const isMember = isAllowed(person, { read: anyone }, "read");
    const names = await tryAs(user, sql`select payload from party_names where book_id = ${book.id}`);
    expect([names.length > 0, /555 0100|slow payer|creditLimit/.test(JSON.stringify(names))]).toEqual([
      isMember,
      false,
    ]);

    const pulled = await pullAll(user);
    const writes = checks.filter(({ action }) => action !== "read");
    for (const check of writes) {
      const { rule, action, record, change } = check;
      check.sent = wire(
        rule.entity,
        { ...record, ...change },
        { op: action, baseVersion: Number.MAX_SAFE_INTEGER },
      );
    }
    const answer = await user.push(...writes.map(({ sent }) => sent));
    const throughApi = await verdicts(({ rule, action, record, sent }) => {
      if (action !== "read") return answer.accepted.some(({ changeId }) => changeId === sent.changeId);
      if (rule.entity !== "party") return pulled.has(record.id);
      expect(pulled.get(record.id)?.payload.name).toBe(isMember ? record.name : undefined);
      return rule.kind
        ? isAllowed(person, rule, "read")
        : pulled.get(record.id)?.payload.note === details.note;
    });
    expect(throughApi).toEqual(expected);
    expect(answer.rejected.filter(({ reason }) => reason !== "notAllowed")).toEqual([]);
    expect(answer.status).toBe(answer.rejected.length > 0 ? 403 : 200);
    if (!isAllowed(person, CASES[2], "read")) {
      expect(JSON.stringify([answer, [...pulled.values()]])).not.toMatch(/555 0100|slow payer/);
    }
  });
});

test("staff read only their own membership, activity and, with addTx alone, transactions", async () => {
  const owner = await server.user(true);
  const { id: bookId } = await owner.add("book");
  const [staff, other] = [
    await server.staffOf(owner, bookId, { addTx: true }),
    await server.staffOf(owner, bookId, { addTx: true }),
  ];
  const own = await staff.add("transaction", { bookId });
  await other.add("transaction", { bookId });

  expect(await tryAs(staff, sql`select id from records where entity = 'transaction'`)).toEqual([
    { id: own.id },
  ]);
  expect(await tryAs(staff, sql`select email from members`)).toEqual([{ email: staff.email }]);
  expect(await tryAs(staff, sql`select entity_id as id from activity`)).toEqual([{ id: own.id }]);
  expect([...(await pullAll(staff)).keys()].sort()).toEqual([bookId, own.id].sort());
  expect((await staff.call("GET", `/books/${bookId}/members`)).members).toMatchObject([
    { email: staff.email },
  ]);
  expect((await staff.call("GET", `/books/${bookId}/activity`)).activity).toMatchObject([
    { entityId: own.id },
  ]);
  expect((await owner.call("GET", `/books/${bookId}/activity`)).activity).toHaveLength(3);
});

test("under the policies nobody reaches accounts, writes members or activity, or moves or erases a record", async () => {
  const owner = await server.user(true);
  const { id } = await owner.add("book");
  for (const statement of [
    ...["users", "sessions", "secrets", "books"].map((table) => `select * from ${table}`),
    "select code_hash from members",
    "update members set perms = '{}'",
    "delete from activity",
    "update permissions set needs = '{}'",
    "delete from records",
    `update records set book_id = '${id}'`,
    `update records set payload = payload || '{"createdBy": "another"}'`,
    `update records set payload = payload || '{"ownerId": "another"}'`,
  ]) {
    expect(await tryAs(owner, sql.raw(statement)), statement).toBeNull();
  }
});

test.each([{}, { addTx: true }, { addTx: true, ledger: true }, { addTx: true, viewReports: true }])(
  "staff with %j get the same one change at a time as all at once",
  async (perms) => {
    const { user, book } = await setUp({ perms });
    await user.push(wire("transaction", example("transaction", { bookId: book.id })));
    const [records, activity] = [[], []];
    for (let page = { cursor: "", hasMore: true }; page.hasMore;) {
      page = await user.pull(page.cursor, 1);
      records.push(...page.records);
      activity.push(...page.activity);
    }
    const whole = await user.pull();
    expect([byId(records), records.length, activity]).toEqual([
      byId(whole.records),
      whole.records.length,
      whole.activity,
    ]);
  },
);

test("requests that arrive together each get their own account and books", async () => {
  const users = await Promise.all(Array.from({ length: 6 }, () => server.user()));
  const books = await Promise.all(users.map((user) => user.add("book")));
  await users[2].call("POST", "/auth/logout");
  const pages = await Promise.all(users.map((user) => user.pull()));
  expect(pages.map(({ status, user, books }) => [status, user?.id, books?.map(({ id }) => id)])).toEqual(
    users.map(({ id }, i) => (i === 2 ? [401, undefined, undefined] : [200, id, [books[i].id]])),
  );
});

test("a push and a pull pass through the policies, even where the rules allow them", async () => {
  const owner = await server.user(true);
  const { id: bookId } = await owner.add("book");
  const loan = await owner.add("loan", { bookId });
  const staff = await server.staffOf(owner, bookId, { loans: true });
  await server.db.execute(sql`delete from permissions where entity = 'loan'`);
  const { rejected } = await staff.push(
    wire("loan", example("loan", { bookId })),
    wire("loan", { ...loan, principalMinor: 7 }),
  );
  const pulled = await pullAll(staff);
  await migrate(server.db);
  expect([rejected.map(({ reason }) => reason), pulled.has(loan.id)]).toEqual([
    ["unexpected", "unexpected"],
    false,
  ]);
});
