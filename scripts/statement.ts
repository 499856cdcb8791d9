import {
  activityStatement,
  balancesStatement,
  checkPeriod,
  earlierOf,
  fold,
  isDay,
  LANGUAGES,
  localDay,
  newId,
  outstandingStatement,
  parseRecord,
  type Book,
  type PartyLedger,
} from "@daybook/core";
import {
  balancesReport,
  balancesSheet,
  partyReport,
  partySheet,
  sheetCsv,
  type Report,
} from "@daybook/documents";
import { readLedger, rejectionReason } from "@daybook/documents/import";
import { english, loadTranslator } from "@daybook/i18n";
import { readFile, writeFile } from "node:fs/promises";
import { extname, parse } from "node:path";
import { parseArgs } from "node:util";
import { callersPath, currencyOf, oneOf, runCommand } from "./command";

const USAGE = `Usage: npm run -s statement -- LEDGER.csv --currency EUR --kind activity|outstanding|balances
  [--party NAME] [--from DAY] --to DAY [--language ar] [--business NAME] [--paper a4|letter]
  --out FILE.csv|FILE.pdf|FILE.xlsx`;

const today = localDay();

function readOptions() {
  const text = { type: "string" } as const;
  const options = { currency: text, kind: text, party: text, from: text, to: text, out: text };
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...options, language: text, business: text, paper: text },
  });
  const { currency, kind, party, from, to, out, language = "en", paper = "a4" } = values;
  if (positionals.length !== 1 || !currency || !kind || !to || !out) throw new Error(USAGE);
  for (const day of [from ?? to, to])
    if (!isDay(day)) throw new Error(`"${day}" is not a date like 2026-03-31.`);
  checkPeriod({ from: from ?? to, to });
  const [input, output] = [callersPath(positionals[0]!), callersPath(out)];
  if (input === output) throw new Error("--out names the ledger itself. Choose another file.");
  const id = newId();
  const name = values.business ?? parse(input).name.slice(0, 120);
  return {
    input,
    output,
    party,
    from,
    to,
    book: parseRecord("book", { id, bookId: id, kind: "business", name, currency: currencyOf(currency) }),
    kind: oneOf("kind", kind, ["activity", "outstanding", "balances"]),
    format: oneOf("out", extname(out).toLowerCase(), [".csv", ".pdf", ".xlsx"]),
    language: oneOf("language", language, LANGUAGES),
    paper: oneOf("paper", paper, ["a4", "letter"]),
  };
}

/** A statement that lacked a line would be wrong, so one rejected row stops the whole run. */
async function ledgersIn(path: string, book: Book, party: string | undefined): Promise<PartyLedger[]> {
  const { ledgers, rejected } = await readLedger(await readFile(path), book, today);
  if (rejected.length > 0) {
    const reasons = rejected.slice(0, 20).map((row) => `Line ${row.line}: ${rejectionReason(row, english)}`);
    throw new Error(
      [...reasons, `No statement was written. Rows that cannot be read: ${rejected.length}.`].join("\n"),
    );
  }
  const chosen = ledgers.filter((ledger) => party === undefined || fold(ledger.party.name) === fold(party));
  if (chosen.length === 0) throw new Error(`The ledger has no lines${party ? ` for "${party}"` : ""}.`);
  const { compare } = new Intl.Collator("en");
  return chosen.sort((a, b) => compare(a.party.name, b.party.name));
}

async function writePdf(reports: Report[], paper: "a4" | "letter", output: string): Promise<void> {
  const { layOut } = await import("@daybook/documents/pages");
  const { FontShelf, MissingLetters, pdfOf } = await import("@daybook/documents/pdf");
  const { installedFonts } = await import("@daybook/documents/node");
  const printouts = reports.map((report) => layOut(report, paper));
  const title = parse(output).name;
  try {
    await writeFile(output, await pdfOf(printouts, title, new FontShelf(installedFonts)));
  } catch (error) {
    if (!(error instanceof MissingLetters)) throw error;
    const { htmlOf } = await import("@daybook/documents/html");
    await writeFile(`${output}.html`, htmlOf(printouts, title));
    const advice = `so no PDF was written. The same pages are in ${output}.html: print that from a browser.`;
    throw new Error(`${error.message}, ${advice}`, { cause: error });
  }
}

async function writeStatement(): Promise<void> {
  const { input, output, book, kind, format, party, from, to, language, paper } = readOptions();
  const ledgers = await ledgersIn(input, book, party);
  const issue = { book, translator: await loadTranslator(language), today, notes: true };
  const balances = kind === "balances" && balancesStatement(ledgers, [], to, today);
  const statements = (balances ? [] : ledgers).map((ledger) => {
    if (kind === "outstanding") return outstandingStatement(ledger, to, today);
    const start = from ?? ledger.lines.reduce((first, line) => earlierOf(first, line.date), to);
    return activityStatement(ledger, { from: start, to }, today);
  });

  if (format === ".pdf") {
    const reports = balances
      ? [balancesReport(balances, issue)]
      : statements.map((one) => partyReport(one, issue));
    return writePdf(reports, paper, output);
  }
  const sheet = balances ? balancesSheet(balances, issue) : partySheet(statements, issue);
  if (format === ".csv") return writeFile(output, sheetCsv(sheet));
  const { workbookOf } = await import("@daybook/documents/xlsx");
  await writeFile(output, workbookOf([sheet], issue.translator.direction));
}

await runCommand(writeStatement);
