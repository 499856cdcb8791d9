import { currenciesOf } from "@daybook/core";
import type { ImportKind } from "@daybook/core";
import { countOf, filledIn, textOf, type Cell, type TableRow } from "../files/table";
import { isBlankAmount, looksLikeAmount } from "../values/amounts";
import { looksLikeDate } from "../values/dates";
import type { HeadMeaning } from "../words/commonHeads";
import type { Wording } from "../words/vocabulary";
import { FIELDS, hasAmount, type Columns, type Field } from "./fields";

/** The heads of a table with the first of its rows, which is all that the guesses look at. */
export interface Sample {
  heads: string[];
  rows: TableRow[];
  wording: Wording;
}

export function guessKind({ heads, wording }: Sample): ImportKind {
  const matches = heads.map(wording.head);
  const has = (...meanings: HeadMeaning[]): boolean =>
    matches.some((match) => match && meanings.includes(match.meaning));
  const isNamed = has("party", "payee");
  const hasMoves = has("amount", "debit", "credit", "gave", "got");
  const isList = has("date")
    ? has("role") || (has("phone", "email", "balance") && !hasMoves)
    : has("role", "phone", "email") || !has("amount", "debit");
  if (isNamed && isList) return "parties";
  const isStatement = has("party") && has("debit") && has("credit") && !has("category");
  return (isNamed && has("gave", "got")) || isStatement ? "ledger" : "transactions";
}

/** The meanings that each field takes, best first. */
function meaningsOf(field: Field, kind: ImportKind): HeadMeaning[] {
  const meanings: Partial<Record<Field, HeadMeaning[]>> = {
    debit: ["gave", "debit"],
    credit: ["got", "credit"],
    amount: kind === "parties" ? ["balance", "amount"] : ["amount"],
    party: kind === "transactions" ? ["party"] : ["party", "payee"],
    description: ["payee", "description"],
    note: kind === "parties" ? ["note", "description"] : ["note", "description", "payee"],
    direction: ["direction", "type"],
    type: ["type", "direction"],
    role: ["role", "type", "category"],
  };
  return meanings[field] ?? [field];
}

/** A column's head can mislead, so what it holds must fit too. */
function fits(field: Field, cells: Cell[], kind: ImportKind, wording: Wording): boolean {
  const most = (test: (cell: Cell) => unknown): boolean => countOf(cells, test) * 2 >= cells.length;
  const worded = (read: (text: string) => unknown): boolean =>
    cells.length > 0 && most((cell) => read(textOf(cell)));
  switch (field) {
    case "date":
      return cells.length > 0 && cells.some((cell) => looksLikeDate(cell) || /^\d{5}/.test(textOf(cell)));
    case "dueDate":
      return (
        cells.length === 0 ||
        cells.some((cell) => looksLikeDate(cell) || !looksLikeAmount(cell) || /^\d{5}$/.test(textOf(cell)))
      );
    case "amount":
    case "debit":
    case "credit":
      return most((cell) => isBlankAmount(cell) || /\d/.test(textOf(cell)) || looksLikeAmount(cell));
    case "paid":
      return most((cell) => isBlankAmount(cell) || looksLikeAmount(cell) || wording.status(textOf(cell)));
    case "currency":
      return worded(currenciesOf);
    case "direction":
      return worded((text) => /^[+-]$/.test(text) || wording.side(text));
    case "type":
      return kind === "ledger" || worded(wording.type);
    case "role":
      return worded(wording.role);
    case "description":
      return cells.some((cell) => !wording.side(textOf(cell)));
    case "note":
      return cells.length > 0;
    default:
      return true;
  }
}

export function columnsByHeads({ heads, rows, wording }: Sample, kind: ImportKind): Columns {
  const matches = heads.flatMap((head, column) => {
    const match = wording.head(head);
    return match ? { ...match, column } : [];
  });
  matches.sort((a, b) => Number(b.exact) - Number(a.exact) || a.rank - b.rank);
  const columns: Columns = {};
  const take = (field: Field, meanings = meaningsOf(field, kind)): void => {
    const candidates = meanings.flatMap((meaning) => matches.filter((match) => match.meaning === meaning));
    const found = candidates.find(
      ({ column, exact }) =>
        !Object.values(columns).includes(column) &&
        (exact ||
          !["currency", "paid", "settles", "party"].includes(field) ||
          (field === "party" && kind !== "transactions")) &&
        (rows.length === 0 || fits(field, filledIn(rows, column), kind, wording)),
    );
    if (found) columns[field] = found.column;
  };
  const fields: readonly Field[] = FIELDS[kind];
  // "Income" is both a type and a direction, and the type says more. In a ledger the type says no direction.
  const first: Field[] = kind === "transactions" ? ["type"] : kind === "ledger" ? ["direction"] : [];
  for (const field of new Set([...first, ...fields])) take(field);

  if (columns.amount === undefined && columns.debit === undefined) {
    // In a cash book, "Paid" stands beside "Received".
    const side = columns.credit === undefined ? "amount" : "debit";
    delete columns.paid;
    if (kind !== "parties") take(side, ["paid"]);
  }
  const isUsed = (field: Field): boolean => filledIn(rows, columns[field]).length > 0;
  const hasSides =
    columns.debit !== undefined && columns.credit !== undefined && (isUsed("debit") || isUsed("credit"));
  const isAmountNamed = matches.some(({ column, exact }) => column === columns.amount && exact);
  if (hasSides || (!isAmountNamed && (isUsed("debit") || isUsed("credit")))) delete columns.amount;
  else if (columns.amount !== undefined) {
    const received = columns.credit;
    delete columns.debit;
    delete columns.credit;
    // Beside an amount, "Received" is what has been paid of it.
    if (kind === "transactions" && received !== undefined && /receiv/i.test(heads[received]!))
      columns.paid ??= received;
  }
  if (hasAmount(columns) && columns.amount === undefined) {
    delete columns.direction;
    if (kind === "ledger" && columns.type === undefined) take("type");
  }
  return columns;
}
