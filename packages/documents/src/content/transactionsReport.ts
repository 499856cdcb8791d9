import { flowsOf, isInflow, transactionKind, type Period } from "@daybook/core";
import { dotted } from "../direction";
import { recordNames, type BookRecords } from "./bookRecords";
import { letterhead, rowOf, type Issue } from "./letterhead";
import type { Report } from "./model";

export function transactionsReport(
  records: BookRecords,
  title: string,
  period: Period,
  issue: Issue,
): Report {
  const { transactions } = records;
  const { book, translator } = issue;
  const { t, direction } = translator;
  const names = recordNames(records, translator);
  const bare = (amount: number | bigint): string => translator.money(amount, book.currency, { bare: true });
  const { moneyIn, moneyOut } = flowsOf(
    transactions.map(({ type, flag, amountMinor }) => ({ type, flag, amount: BigInt(amountMinor) })),
  );
  const lines = transactions.map((transaction) => {
    const { date, categoryId, partyId, reference, note, amountMinor } = transaction;
    const kind = t(`kinds.${transactionKind(transaction)}`);
    const text = dotted([kind, names.category(categoryId), names.party(partyId), reference], direction);
    const sides = isInflow(transaction) ? [bare(amountMinor), null] : [null, bare(amountMinor)];
    return rowOf("line", [translator.day(date), { text, remark: note }, ...sides]);
  });
  return {
    ...letterhead(issue, title, period),
    summary: [
      { label: t("figures.moneyIn"), text: translator.money(moneyIn, book.currency) },
      { label: t("figures.moneyOut"), text: translator.money(moneyOut, book.currency) },
      { label: t("documents.net"), text: translator.money(moneyIn - moneyOut, book.currency) },
    ],
    columns: [
      { title: t("fields.date"), type: "date" },
      { title: t("documents.columns.details"), type: "details" },
      { title: t("figures.moneyIn"), type: "figure" },
      { title: t("figures.moneyOut"), type: "figure" },
    ],
    rows: [
      ...(lines.length > 0 ? lines : [rowOf("message", [null, t("documents.noLines")])]),
      rowOf("total", [null, t("fields.total"), bare(moneyIn), bare(moneyOut)]),
    ],
  };
}
