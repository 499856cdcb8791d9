import {
  AGE_BUCKETS,
  faceValueOf,
  magnitude,
  overdueOf,
  type ActivityStatement,
  type LedgerLine,
  type Minor,
  type OutstandingStatement,
  type PartyStatement,
} from "@daybook/core";
import { dotted, isolated } from "../direction";
import { letterhead, lineWhenRead, rowOf, typedLines, type Issue } from "./letterhead";
import { isPlain, lineName } from "./lineNames";
import type { Fact, Figure, Report, ReportRow } from "./model";
import { paymentLinkFor } from "./paymentLink";

export interface StatementIssue extends Issue {
  /** Whether the notes of entries print. */
  notes: boolean;
}

type Table = Pick<Report, "summary" | "columns" | "rows">;

/** How one party's lines and balances are put to that party. */
function wording({ party, closing }: PartyStatement, { book, translator, notes }: StatementIssue) {
  const { t, direction } = translator;
  const isSupplier = party.role === "supplier";
  const money = (amount: Minor): string => translator.money(magnitude(BigInt(amount)), book.currency);
  const bare = (amount: Minor): string =>
    translator.money(magnitude(BigInt(amount)), book.currency, { bare: true });
  const balance = (amount: Minor, format = bare): Figure => {
    if (isSupplier ? amount <= 0 : amount >= 0) return { text: format(amount) };
    return { text: format(amount), remark: t(isSupplier ? "documents.dueToUs" : "documents.inYourFavour") };
  };
  const details = (line: LedgerLine): Figure => {
    const note = notes ? line.note : "";
    const method = line.method ? t(`methods.${line.method}`) : "";
    // A plain entry's short note, such as "Invoice", says more than its kind does.
    if (isPlain(line) && note && note.length <= 40)
      return { text: dotted([note, line.reference, method], direction) };
    return { text: dotted([t(lineName(line, party.role)), line.reference, method], direction), remark: note };
  };
  const inWords =
    closing > 0n
      ? t("documents.dueTo", { business: isolated(book.name, direction) })
      : t(
          closing === 0n
            ? "documents.nothingDue"
            : isSupplier
              ? "documents.dueToYou"
              : "documents.inYourFavour",
        );
  const result: Fact = { label: inWords, text: money(closing) };
  return { isSupplier, money, bare, balance, details, result };
}

function activityTable(statement: ActivityStatement, issue: StatementIssue): Table {
  const { t, day } = issue.translator;
  const { isSupplier, money, bare, balance, details, result } = wording(statement, issue);
  const [raises, lowers] = isSupplier ? (["got", "gave"] as const) : (["gave", "got"] as const);
  const [raisesTitle, lowersTitle] =
    statement.party.role === "both"
      ? [t("documents.columns.debit"), t("documents.columns.credit")]
      : [t(`documents.columns.${isSupplier ? "purchases" : "charges"}`), t("documents.columns.payments")];
  const hasTerms = statement.rows.some(({ line }) => line.due !== line.date);
  const ifTerms = <T>(cell: T): T[] => (hasTerms ? [cell] : []);
  const balanceRow = (style: ReportRow["style"], date: string, name: string, amount: bigint): ReportRow =>
    rowOf(style, [day(date), name, ...ifTerms(null), null, null, balance(amount)]);

  const lines = statement.rows.map(({ line, balance: after }) =>
    lineWhenRead(
      () => [
        day(line.date),
        details(line),
        ...ifTerms(line.due === line.date ? null : day(line.due)),
        line[raises] ? bare(line[raises]) : null,
        line[lowers] ? bare(line[lowers]) : null,
        balance(after),
      ],
      () => balance(after),
    ),
  );
  const totals = [bare(statement[raises]), bare(statement[lowers])];
  const ending = [
    lines.length > 0
      ? rowOf("subtotal", [null, t("documents.totalForPeriod"), ...ifTerms(null), ...totals])
      : rowOf("message", [null, t("documents.noLines")]),
    balanceRow("total", statement.to, t("documents.closingBalance"), statement.closing),
  ];
  return {
    summary: [
      { label: t("kinds.opening"), ...balance(statement.opening, money) },
      { label: raisesTitle, text: money(statement[raises]) },
      { label: lowersTitle, text: money(statement[lowers]) },
      result,
    ],
    columns: [
      { title: t("fields.date"), type: "date" },
      { title: t("documents.columns.details"), type: "details" },
      ...ifTerms({ title: t("documents.columns.due"), type: "date" as const }),
      { title: raisesTitle, type: "figure" },
      { title: lowersTitle, type: "figure" },
      { title: t("fields.balance"), type: "figure" },
    ],
    rows: [
      {
        ...balanceRow("line", statement.from, t("kinds.opening"), statement.opening),
        carried: balance(statement.opening),
      },
      ...lines,
      ...(statement.isCut ? [] : ending),
    ],
  };
}

function outstandingTable(statement: OutstandingStatement, issue: StatementIssue): Table {
  const { t, day, number } = issue.translator;
  const { money, bare, balance, details, result } = wording(statement, issue);
  let soFar = 0n;
  const lines = statement.rows.map(({ line, open, due, daysLate }) => {
    const carried = (soFar += BigInt(open));
    return lineWhenRead(
      () => [
        day(line.date),
        details(line),
        due && day(due),
        daysLate > 0 ? number(daysLate) : null,
        bare(faceValueOf(line)),
        balance(open),
      ],
      () => balance(carried),
    );
  });
  return {
    summary: [
      { label: t("ageing.notDue"), ...balance(statement.ageing.notDue, money) },
      { label: t("figures.overdue"), ...balance(overdueOf(statement.ageing), money) },
      result,
    ],
    columns: [
      { title: t("fields.date"), type: "date" },
      { title: t("documents.columns.details"), type: "details" },
      { title: t("documents.columns.due"), type: "date" },
      { title: t("documents.columns.daysLate"), type: "figure" },
      { title: t("fields.amount"), type: "figure" },
      { title: t("documents.columns.open"), type: "figure" },
    ],
    rows: [
      ...(lines.length > 0 ? lines : [rowOf("message", [null, t("documents.noneOpen")])]),
      rowOf("total", [null, t("fields.total"), null, null, null, balance(statement.closing)]),
    ],
  };
}

/** One party's statement, written to that party. */
export function partyReport(statement: PartyStatement, issue: StatementIssue): Report {
  const { book, translator } = issue;
  const { t } = translator;
  const { party, closing, ageing } = statement;
  const { isSupplier, bare, balance } = wording(statement, issue);
  const canPay = (closing > 0n || !isSupplier) && (book.paymentInstructions || book.paymentLink);
  return {
    ...letterhead(issue, t(`documents.titles.${statement.kind}`), statement, party),
    ...(statement.kind === "activity" ? activityTable(statement, issue) : outstandingTable(statement, issue)),
    ageing:
      closing === 0n || "isCut" in statement
        ? null
        : {
            title: t("documents.ageing"),
            buckets: [
              ...AGE_BUCKETS.map((bucket) => ({ label: t(`ageing.${bucket}`), text: bare(ageing[bucket]) })),
              { label: t("fields.total"), ...balance(closing) },
            ],
          },
    payment: canPay
      ? {
          title: t("documents.howToPay"),
          instructions: typedLines(book.paymentInstructions, 12).join("\n"),
          link: paymentLinkFor(book, closing),
          scanLabel: t("documents.scanToPay"),
        }
      : null,
  };
}
