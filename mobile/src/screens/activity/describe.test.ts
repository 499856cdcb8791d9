import { describeChange, ENTITIES, newId, operationOf, parseRecord } from "@daybook/core";
import { english } from "@daybook/i18n";
import { describe as describeLine, describeRecord } from "./describe";

const [bookId, parent] = [newId(), newId()];
const reader = {
  translator: english,
  currency: "USD",
  nameOf: (id) => (id === parent ? "Amina" : undefined),
};
const [date, amountMinor] = ["2026-03-01", 1250];

/** For each entity: a record, an edit of it, and how that edit reads. */
const EDITS = {
  book: [
    { kind: "business", name: "Shop", currency: "USD" },
    { yearStartMonth: 4 },
    "Financial year starts in: January → April",
  ],
  category: [{ name: "Tea", kind: "expense" }, { archived: true }, "Archived: No → Yes"],
  party: [{ name: "Amina", role: "customer" }, { creditLimitMinor: 500 }, "Credit limit: None → $5.00"],
  transaction: [
    { type: "sale", flag: "return", amountMinor, date },
    { paidMinor: 0 },
    "Amount paid: Paid in full → $0.00",
  ],
  ledgerEntry: [
    { partyId: parent, direction: "got", kind: "payment", amountMinor, date },
    { method: "cash" },
    "Method: None → Cash",
  ],
  partyNotice: [
    { partyId: parent, kind: "statement", madeAt: `${date}T00:00:00Z`, date, balance: "0" },
    { balance: "9007199254740993" },
    "Balance: $0.00 → $90,071,992,547,409.93",
  ],
  loan: [
    { direction: "lent", counterparty: "Omar", principalMinor: 900, startDate: date },
    { direction: "borrowed" },
    "In or out: Lent → Borrowed",
  ],
  repayment: [
    { loanId: parent, amountMinor, date },
    { date: "2026-03-02" },
    "Date: Mar 1, 2026 → Mar 2, 2026",
  ],
  bill: [
    { name: "Rent", amountMinor, dueDate: date, repeat: "none" },
    { repeat: "yearly" },
    "Repeat: Never → Yearly",
  ],
  billPayment: [
    { billId: parent, amountMinor, paidOn: date, forDueDate: date },
    { amountMinor: 1 },
    "Amount: $12.50 → $0.01",
  ],
  budget: [
    { categoryId: parent, period: "weekly", limitMinor: 100 },
    { period: "monthly" },
    "Period: Weekly → Monthly",
  ],
  goal: [
    { name: "Van", targetMinor: 100, mode: "manual" },
    { mode: "netSavings" },
    "Counts: What I enter → Net savings",
  ],
};

const recordOf = (entity, fields = {}) =>
  parseRecord(entity, { id: bookId, bookId, ...EDITS[entity][0], ...fields });

function read(entity, before, after) {
  const change = { entity, before, after };
  return describeLine({ entity, action: operationOf(change), details: describeChange(change) }, reader);
}

test.each(ENTITIES)("an edit of a %s reads with its old and new value, and in words throughout", (entity) => {
  const [, edit, line] = EDITS[entity];
  const description = read(entity, recordOf(entity), recordOf(entity, edit));
  expect(description).toMatchObject({ action: "Changed", changes: [line] });
  const everything = JSON.stringify([description, describeRecord(recordOf(entity, edit), reader)]);
  expect(everything).not.toMatch(/missing|undefined|null|[0-9a-f]{8}-/);
});

test("a line names its party and day, and tells a delete from its undoing", () => {
  const [live, deleted] = [
    recordOf("ledgerEntry"),
    recordOf("ledgerEntry", { deletedAt: `${date}T00:00:00Z` }),
  ];
  expect(read("ledgerEntry", live, deleted)).toMatchObject({
    action: "Deleted",
    title: "Payment received",
    marks: ["Amina", "Mar 1, 2026"],
    amount: "$12.50",
  });
  expect(read("ledgerEntry", deleted, live)).toMatchObject({ action: "Restored", changes: [] });
});

test("a losing version that was a delete says so", () => {
  expect(describeRecord(recordOf("goal", { deletedAt: `${date}T00:00:00Z` }), reader)[0]).toBe("Deleted");
});
