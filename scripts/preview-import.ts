import { IMPORT_KINDS, importTotals, localDay, toDecimal } from "@daybook/core";
import { checkFileSize, DATE_ORDERS, openFile, readImport, rejectionReason } from "@daybook/documents/import";
import { english } from "@daybook/i18n";
import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";
import { callersPath, currencyOf, oneOf, runCommand } from "./command";

const USAGE = `Usage: npm run -s preview-import -- FILE --currency EUR [--date-order dmy|mdy|ymd] [--positive in|out]
  [--encoding NAME] [--decimal-mark .|,] [--kind transactions|parties|ledger]`;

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
  if (positionals.length !== 1 || !values.currency) throw new Error(USAGE);
  const currency = currencyOf(values.currency);
  const choices = {
    kind: oneOf("kind", values.kind, IMPORT_KINDS),
    dateOrder: oneOf("date-order", values["date-order"], DATE_ORDERS),
    positive: oneOf("positive", values.positive, ["in", "out"]),
    decimalMark: oneOf("decimal-mark", values["decimal-mark"], [".", ","]),
  };

  const path = callersPath(positionals[0]!);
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

await runCommand(async () => console.log(JSON.stringify(await preview(), null, 2)));
