import { IMPORT_KINDS, importTotals, isCurrency, localDay, Refusal, toDecimal } from "@daybook/core";
import { checkFileSize, DATE_ORDERS, openFile, readImport, rejectionReason } from "@daybook/documents/import";
import { english } from "@daybook/i18n";
import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

const USAGE = `Usage: npm run -s preview-import -- FILE --currency EUR [--date-order dmy|mdy|ymd] [--positive in|out]
  [--encoding NAME] [--decimal-mark .|,] [--kind transactions|parties|ledger]`;

function oneOf<T extends string>(
  flag: string,
  value: string | undefined,
  allowed: readonly T[],
): T | undefined {
  if (value === undefined || allowed.includes(value as T)) return value as T | undefined;
  throw new Error(`--${flag} takes ${allowed.join(" or ")}, not "${value}".`);
}

async function preview(): Promise<object> {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      currency: text,
      "date-order": text,
      positive: text,
      encoding: text,
      "decimal-mark": text,
      kind: text,
    },
  });
  const currency = values.currency?.toUpperCase();
  if (positionals.length !== 1 || !currency) throw new Error(USAGE);
  if (!isCurrency(currency)) throw new Error(`"${currency}" is not an ISO 4217 currency code.`);
  const choices = {
    kind: oneOf("kind", values.kind, IMPORT_KINDS),
    dateOrder: oneOf("date-order", values["date-order"], DATE_ORDERS),
    positive: oneOf("positive", values.positive, ["in", "out"]),
    decimalMark: oneOf("decimal-mark", values["decimal-mark"], [".", ","]),
  };

  // npm runs scripts from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? "", positionals[0]!);
  checkFileSize((await stat(path)).size);
  const file = await openFile(await readFile(path), { encoding: values.encoding });
  const { rows, rejected, questions } = readImport(file, { currency, today: localDay() }, choices);
  for (const row of rejected) console.error(`Line ${row.line}: ${rejectionReason(row, english)}`);
  const { moneyIn, moneyOut, firstDate, lastDate } = importTotals(rows);
  return {
    rows: rows.length,
    rejected: rejected.length,
    moneyIn: toDecimal(moneyIn, currency),
    moneyOut: toDecimal(moneyOut, currency),
    firstDate,
    lastDate,
    questions,
  };
}

try {
  console.log(JSON.stringify(await preview(), null, 2));
} catch (error) {
  console.error(error instanceof Refusal ? english.explain(error) : (error as Error).message);
  process.exitCode = 1;
}
