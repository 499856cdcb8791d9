import { currenciesOf, splitNumber, type ImportKind } from "@daybook/core";
import { bestOf, countOf, filledIn, textOf, type Cell } from "../files/table";
import { isBlankAmount, looksLikeAmount, splitAmount } from "../values/amounts";
import { looksLikeDate } from "../values/dates";
import type { Guess } from "../values/guess";
import type { Sample } from "./byHeads";
import { hasAmount, type Columns } from "./fields";
import { isRecord } from "./header";

/** A cell's rough value, which is enough to see how columns relate. */
function valueOf(cell: Cell | undefined): number {
  const amount = isBlankAmount(cell) ? null : splitAmount(cell!);
  const digits = amount && (splitNumber(amount.number, ".") ?? splitNumber(amount.number, ","));
  return digits ? Number(`${digits.whole}.${digits.fraction}`) * (amount.negative ? -1 : 1) : 0;
}

/** Whether `balances` moves by `changes`, with the rows oldest first or newest first. */
function runsBy(balances: number[], changes: number[]): boolean {
  const steps = balances.slice(1).map((balance, i) => balance - balances[i]!);
  const agrees = (change: (i: number) => number): boolean =>
    countOf([...steps.keys()], (i) => steps[i] !== 0 && Math.abs(steps[i]! - change(i)) < 0.001) * 2 >
    steps.length;
  return agrees((i) => changes[i + 1]!) || agrees((i) => -changes[i]!);
}

function amountColumns({ rows }: Sample, numeric: number[], all: number[]): Guess<Columns> {
  const values = new Map(all.map((column) => [column, rows.map(({ cells }) => valueOf(cells[column]))]));
  const of = (column: number): number[] => values.get(column)!;
  const balances = all.map(of).filter((column) => countOf(column, Boolean) * 2 > rows.length);
  const isRun = (changes: number[]): boolean =>
    balances.some((column) => column !== changes && runsBy(column, changes));

  for (const [i, left] of numeric.slice(0, -1).entries()) {
    const right = numeric[i + 1]!;
    const [lefts, rights] = [of(left), of(right)];
    const alternates = countOf([...lefts.keys()], (row) => !lefts[row] !== !rights[row]) >= rows.length * 0.9;
    if (!alternates || !lefts.some(Boolean) || !rights.some(Boolean)) continue;
    const rightMinusLeft = lefts.map((value, row) => Math.abs(rights[row]!) - Math.abs(value));
    const isOut = (side: number[], changes: number[]): boolean =>
      side.every((value) => value <= 0) || isRun(changes);
    if (isOut(lefts, rightMinusLeft)) return { value: { debit: left, credit: right }, sure: true };
    const isSwapped = isOut(
      rights,
      rightMinusLeft.map((change) => -change),
    );
    return {
      value: isSwapped ? { debit: right, credit: left } : { debit: left, credit: right },
      sure: isSwapped,
    };
  }

  const full = numeric.filter((column) => countOf(of(column), Boolean) * 2 > rows.length);
  const running = full.find((column) => isRun(of(column)));
  if (running !== undefined) return { value: { amount: running }, sure: true };
  const isMoney = (column: number): boolean => filledIn(rows, column).some((cell) => /\D/.test(textOf(cell)));
  const likely = full.some(isMoney) ? full.filter(isMoney) : full;
  return likely.length === 0
    ? { value: {}, sure: true }
    : { value: { amount: likely[0]! }, sure: likely.length === 1 };
}

/** Fills in what the heads left open, or all of it if there are none, from what the columns hold. */
export function columnsByContent(sample: Sample, kind: ImportKind, named: Columns): Guess<Columns> {
  const { heads, wording } = sample;
  const columns = { ...named };
  const dated = sample.rows.filter(isRecord);
  const rows = kind === "parties" || dated.length === 0 ? sample.rows : dated;
  const unknown = (): number[] =>
    [...heads.keys()].filter(
      (column) => !Object.values(columns).includes(column) && !wording.head(heads[column]!),
    );
  const holding = (test: (cell: Cell) => unknown, among = unknown()): number[] =>
    among.filter((column) => {
      const cells = filledIn(rows, column).filter((cell) => cell !== "-");
      return cells.length > 0 && countOf(cells, test) >= cells.length * 0.6;
    });
  const take = (field: keyof Columns, found: number | undefined): void => {
    if (found !== undefined) columns[field] ??= found;
  };
  const isWords = (cell: Cell): boolean =>
    /[a-z\u00c0-\uffff]/i.test(textOf(cell)) && !looksLikeAmount(cell) && !looksLikeDate(cell);
  const isUnnamed = Object.keys(named).length === 0;
  let sure = true;

  if (kind === "parties") {
    take("email", holding((cell) => /^\S+@\S+$/.test(textOf(cell)))[0]);
    if (isUnnamed) take("phone", holding((cell) => /^\+?[\d ()-]{8,}$/.test(textOf(cell)))[0]);
  } else {
    take(
      "date",
      bestOf(holding(looksLikeDate), (column) => filledIn(rows, column).length),
    );
    if (!hasAmount(columns)) {
      const isNumber = (cell: Cell): boolean => looksLikeAmount(cell) && !looksLikeDate(cell);
      const amounts = amountColumns(
        { ...sample, rows },
        holding(isNumber),
        holding(isNumber, [...heads.keys()]),
      );
      Object.assign(columns, amounts.value);
      sure = amounts.sure;
    }
    if (columns.amount !== undefined && (columns.type ?? columns.direction) === undefined) {
      if (kind === "transactions") take("type", holding((cell) => wording.type(textOf(cell)))[0]);
      take("direction", holding((cell) => wording.side(textOf(cell)))[0]);
    }
    if (isUnnamed)
      take("currency", holding((cell) => /^[A-Z]{3}$/.test(textOf(cell)) && currenciesOf(textOf(cell)))[0]);
  }
  if (kind !== "transactions" && columns.party === undefined) {
    take("party", holding(isWords)[0]);
    sure = false;
  }
  if (kind !== "parties" && (columns.description ?? columns.note) === undefined) {
    const variety = (column: number): number => [...new Set(filledIn(rows, column))].join().length;
    const [first, second] = holding(isWords)
      .sort((a, b) => variety(b) - variety(a))
      .slice(0, isUnnamed ? 2 : 1)
      .sort((a, b) => a - b);
    take("description", first);
    take("note", second);
  }
  return { value: columns, sure };
}
