import {
  addDays,
  fields,
  isInflow,
  isReversal,
  parseOrRefuse,
  SCHEMAS,
  toAsciiDigits,
  type ImportKind,
  type ImportRow,
  type LedgerRow,
  type PartyRow,
  type TransactionRow,
} from "@daybook/core";
import type { Typed } from "../words/ownWords";
import type { Movement, RowCells } from "./cells";

const lineFields = (
  cells: RowCells,
): Pick<LedgerRow, "line" | "date" | "dueDate" | "reference" | "note" | "settles"> => ({
  line: cells.row.line,
  date: cells.date(),
  dueDate: cells.day("dueDate"),
  reference: cells.text("reference", fields.reference),
  note: cells.note(),
  settles: cells.raw("settles"),
});

const directionOf = ({ side }: Movement): LedgerRow["direction"] => (side === "debit" ? "gave" : "got");

const partyOf = (cells: RowCells): string => cells.name("party") || cells.refuse("partyMissing", "party");

/** Money that goes against its type is a return of it. */
function typeOf(cells: RowCells, { side }: Movement): Typed {
  const { wording, signs } = cells.layout;
  const typed = signs.positive ? undefined : wording.type(cells.raw("type"));
  if (!typed) return { type: side === "credit" ? "income" : "expense", flag: null };
  if (isInflow(typed) === (side === "credit")) return typed;
  if (typed.flag && !isReversal(typed)) cells.refuse("signContradicts", "type");
  return { type: typed.type, flag: typed.flag ? null : "return" };
}

function paidOf(cells: RowCells, amountMinor: number): number | null {
  const { wording, emptyPaid } = cells.layout;
  const status = wording.status(cells.raw("paid"));
  if (status) return status === "paid" ? null : 0;
  if (cells.raw("paid") === "") return emptyPaid === "all" ? null : 0;
  const paid = cells.amount("paid")?.minor ?? 0;
  return paid > amountMinor ? cells.refuse("paidTooMuch", "paid") : paid;
}

function readTransaction(cells: RowCells): TransactionRow[] {
  const { wording, columns } = cells.layout;
  const line = lineFields(cells);
  const [movement, second] = cells.someMovements() as [Movement, Movement?];
  if (second) cells.refuse("bothSides", "amount");
  if (columns.type === undefined && wording.balance(line.note)) cells.refuse("balanceLine", "amount");
  const category = cells.name("category");
  return [
    {
      entity: "transaction",
      ...line,
      ...typeOf(cells, movement),
      amountMinor: movement.amountMinor,
      paidMinor: paidOf(cells, movement.amountMinor),
      party: cells.name("party"),
      category,
      preset: wording.preset(category) ?? null,
    },
  ];
}

/** A statement's first row holds what earlier lines came to, so it belongs to the day before the period. */
function broughtForward(cells: RowCells): LedgerRow[] {
  const balance = cells.amount("balance");
  if (!balance?.minor) return [];
  const line = lineFields(cells);
  return [
    {
      entity: "ledgerEntry",
      ...line,
      date: addDays(line.date, -1),
      party: partyOf(cells),
      direction: balance.negative || balance.side === "credit" ? "got" : "gave",
      amountMinor: balance.minor,
      kind: "opening",
      method: null,
      broughtForward: true,
      fromStatement: true,
    },
  ];
}

/** A row with both sides, such as a sale paid in part, gives two entries. */
function readLedgerLine(cells: RowCells): LedgerRow[] {
  const { wording } = cells.layout;
  const stated = wording.balance(cells.raw("type") || cells.raw("description"));
  if (stated === "closing") return [];
  if (stated && cells.movements().length === 0) return broughtForward(cells);
  const line = lineFields(cells);
  return cells.someMovements().map((movement) => ({
    entity: "ledgerEntry",
    ...line,
    party: partyOf(cells),
    direction: directionOf(movement),
    amountMinor: movement.amountMinor,
    kind: wording.entryKind(cells.raw("type")) ?? (stated ? "opening" : "plain"),
    method: wording.method(cells.raw("method")) ?? (cells.raw("method") ? "other" : null),
    broughtForward: false,
    fromStatement: cells.layout.columns.balance !== undefined,
  }));
}

function termsOf(cells: RowCells): number | null {
  const text = toAsciiDigits(cells.raw("termsDays"));
  if (text === "") return null;
  const days =
    /^\D{0,12}(\d+)(?:[.,]0+)?\D{0,12}$/.exec(text)?.[1] ?? cells.refuse("daysInvalid", "termsDays");
  return cells.inField("termsDays", () => parseOrRefuse(SCHEMAS.party.shape.termsDays, Number(days)));
}

function readParty(cells: RowCells): PartyRow[] {
  const { wording, today } = cells.layout;
  const { shape } = SCHEMAS.party;
  const party = partyOf(cells);
  const role = cells.raw("role")
    ? (wording.role(cells.raw("role")) ?? cells.refuse("roleUnknown", "role"))
    : null;
  const balance = cells
    .movements(role)
    .reduce((sum, { side, amountMinor }) => sum + (side === "debit" ? amountMinor : -amountMinor), 0);
  const date = cells.day("date") ? cells.date() : today;
  return [
    {
      entity: "party",
      line: cells.row.line,
      party,
      role,
      details: {
        contact: cells.text("phone", shape.contact) || null,
        email: cells.text("email", shape.email),
        address: cells.text("address", shape.address),
        taxNumber: cells.text("taxNumber", shape.taxNumber),
        termsDays: termsOf(cells),
        creditLimitMinor: cells.amount("creditLimit")?.minor || null,
        note: cells.note(),
      },
      opening:
        balance === 0
          ? null
          : { date, direction: balance > 0 ? "gave" : "got", amountMinor: Math.abs(balance) },
    },
  ];
}

/** Each gives what one row of the file holds, or throws a `Refusal`. */
export const ROW_READERS: Record<ImportKind, (cells: RowCells) => ImportRow[]> = {
  transactions: readTransaction,
  ledger: readLedgerLine,
  parties: readParty,
};
