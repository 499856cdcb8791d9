import {
  AGE_BUCKETS,
  faceValueOf,
  type ActivityStatement,
  type BalancesStatement,
  type Day,
  type LedgerLine,
  type OutstandingStatement,
  type Party,
  type PartyBalance,
  type PartyStatement,
  type ProfitSection,
} from "@daybook/core";
import type { TextKey } from "@daybook/i18n";
import { balanceName } from "../content/balancesReport";
import type { Issue } from "../content/letterhead";
import { lineName } from "../content/lineNames";
import type { StatementIssue } from "../content/partyReport";
import { sectionLines, type ProfitFigures } from "../content/profitReport";
import { distinctPartyNames } from "../distinctNames";
import { sheetOf, type Sheet, type SheetCell } from "./sheet";

const LINE_HEADS: Parameters<typeof sheetOf>[2] = [
  ["fields.date", "day"],
  "fields.party",
  "fields.type",
  "fields.reference",
  "documents.columns.details",
];

const lineCells = (line: LedgerLine, party: Party, { translator, notes }: StatementIssue): SheetCell[] => [
  line.date,
  party.name,
  translator.t(lineName(line, party.role)),
  line.reference,
  notes ? line.note : "",
];

/** The statements, with no two of their parties under one name. */
function toldApart<Statement extends { party: PartyBalance["party"] | null }>(
  statements: readonly Statement[],
): Statement[] {
  const names = distinctPartyNames(statements.flatMap(({ party }) => party ?? []));
  return statements.map((statement) => {
    const { party } = statement;
    return { ...statement, party: party && { ...party, name: names.get(party.id) } };
  });
}

export function activitySheet(statements: readonly ActivityStatement[], issue: StatementIssue): Sheet {
  const { currency } = issue.book;
  const rows = toldApart(statements).flatMap(({ party, from, to, opening, rows, closing }) => {
    const balanceRow = (day: Day, name: TextKey, balance: bigint): SheetCell[] => {
      return [day, party.name, issue.translator.t(name), "", "", null, null, balance, currency];
    };
    return [
      balanceRow(from, "kinds.opening", opening),
      ...rows.map(({ line, balance }) => [
        ...lineCells(line, party, issue),
        line.gave || null,
        line.got || null,
        balance,
        currency,
      ]),
      balanceRow(to, "documents.closingBalance", closing),
    ];
  });
  return sheetOf(
    issue,
    "documents.titles.activity",
    [
      ...LINE_HEADS,
      ["documents.columns.debit", "money"],
      ["documents.columns.credit", "money"],
      ["fields.balance", "money"],
      "fields.currency",
    ],
    rows,
  );
}

export function outstandingSheet(statements: readonly OutstandingStatement[], issue: StatementIssue): Sheet {
  return sheetOf(
    issue,
    "documents.titles.outstanding",
    [
      ...LINE_HEADS,
      ["documents.columns.due", "day"],
      ["documents.columns.daysLate", "count"],
      ["fields.amount", "money"],
      ["documents.columns.open", "money"],
      "fields.currency",
    ],
    toldApart(statements).flatMap(({ party, rows }) =>
      rows.map(({ line, due, daysLate, open }) => [
        ...lineCells(line, party, issue),
        due,
        daysLate,
        faceValueOf(line) * Math.sign(open),
        open,
        issue.book.currency,
      ]),
    ),
  );
}

/** Statements of one kind, one party after another. */
export function partySheet(statements: readonly PartyStatement[], issue: StatementIssue): Sheet {
  const outstanding = statements.filter((statement) => statement.kind === "outstanding");
  const activity = statements.filter((statement) => statement.kind === "activity");
  return outstanding.length > 0 ? outstandingSheet(outstanding, issue) : activitySheet(activity, issue);
}

/** There is no row of totals, so that a column can be summed. */
export function balancesSheet(statement: BalancesStatement, issue: Issue): Sheet {
  return sheetOf(
    issue,
    "documents.titles.balances",
    [
      "fields.party",
      ["fields.balance", "money"],
      ...AGE_BUCKETS.map((bucket): [TextKey, "money"] => [`ageing.${bucket}`, "money"]),
      "fields.currency",
    ],
    toldApart(statement.rows).map((row) => [
      balanceName(row, issue.translator),
      row.closing,
      ...AGE_BUCKETS.map((bucket) => row.ageing[bucket]),
      issue.book.currency,
    ]),
  );
}

export function profitSheet(figures: ProfitFigures, issue: Issue): Sheet {
  const { t } = issue.translator;
  const { profit, period } = figures;
  const row = (section: TextKey, category: string, amount: bigint): SheetCell[] => {
    return [period.from, period.to, t(section), category, amount, issue.book.currency];
  };
  const section = (name: ProfitSection): SheetCell[][] => [
    ...sectionLines(figures, name, issue.translator).map((line) =>
      row(`figures.${name}`, line.name, line.amount),
    ),
    row(`figures.${name}`, t("fields.total"), profit[name]),
  ];
  return sheetOf(
    issue,
    "documents.titles.profit",
    [
      ["fields.from", "day"],
      ["fields.to", "day"],
      "documents.columns.section",
      "fields.category",
      ["fields.amount", "money"],
      "fields.currency",
    ],
    [
      ...section("revenue"),
      ...section("costOfSales"),
      row("figures.grossProfit", "", profit.grossProfit),
      ...section("expenses"),
      row("figures.netProfit", "", profit.netProfit),
    ],
  );
}
