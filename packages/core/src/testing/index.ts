import { newId } from "../ids";
import { parseRecord } from "../records/traits";

const BOOK_ID = "0190a000-0000-7000-8000-000000000001";
const PARTY_ID = "0190a000-0000-7000-8000-000000000002";

const date = "2026-03-10";

/** The least that each entity needs. Tests that loop over entities fail here when one is missing. */
const LEAST = {
  book: { id: BOOK_ID, kind: "business", name: "Corner Bakery", currency: "USD" },
  category: { name: "Flour", kind: "expense" },
  party: { id: PARTY_ID, name: "Amina Yusuf", role: "customer" },
  transaction: { type: "sale", amountMinor: 10_000, date },
  ledgerEntry: { partyId: PARTY_ID, direction: "got", amountMinor: 1_000, date },
  partyNotice: { partyId: PARTY_ID, kind: "reminder", madeAt: `${date}T09:00:00.000Z`, date, balance: "0" },
  loan: { direction: "lent", counterparty: "Ravi", principalMinor: 100_000, startDate: date },
  repayment: { loanId: newId(), amountMinor: 1_000, date },
  bill: { name: "Electricity", amountMinor: 5_000, dueDate: date, repeat: "monthly" },
  billPayment: { billId: newId(), amountMinor: 5_000, paidOn: date, forDueDate: date },
  budget: { categoryId: newId(), period: "monthly", limitMinor: 10_000 },
  goal: { name: "New oven", targetMinor: 200_000, mode: "manual" },
};

/** A valid record of `entity` with the given fields. */
export function example(entity, fields = {}) {
  const draft = { id: newId(), bookId: BOOK_ID, ...LEAST[entity], ...fields };
  return parseRecord(entity, entity === "book" ? { ...draft, bookId: draft.id } : draft);
}
