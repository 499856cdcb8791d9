import { AGE_BUCKETS, magnitude, type Ageing, type BalanceRow, type BalancesStatement } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { letterhead, lineWhenRead, rowOf, type Issue } from "./letterhead";
import type { Report, ReportRow } from "./model";

export const balanceName = (row: BalanceRow, { t }: Translator): string =>
  row.party ? row.party.name : t(`unnamed.${row.role}`);

/**
 * The book's balances. What is to collect and what is to pay stand apart, so no figure needs a sign.
 * A cut statement's two totals are left open until the caller gives them as `owed`.
 */
export function balancesReport(
  statement: BalancesStatement,
  issue: Issue,
  owed?: Record<"toCollect" | "toPay", bigint>,
): Report {
  const { book, translator } = issue;
  const { t } = translator;
  const bare = (amount: bigint): string => translator.money(magnitude(amount), book.currency, { bare: true });
  const figures = (ageing: Ageing, total: bigint): string[] => [
    ...AGE_BUCKETS.map((bucket) => (ageing[bucket] === 0n ? "–" : bare(ageing[bucket]))),
    bare(total),
  ];
  const section = (side: "toCollect" | "toPay"): ReportRow[] => {
    const rows = statement.rows.filter((row) => row.closing > 0n === (side === "toCollect"));
    if (rows.length === 0) return [];
    return [
      rowOf("heading", [t(`figures.${side}`)]),
      ...rows.map((row) =>
        lineWhenRead(() => [balanceName(row, translator), ...figures(row.ageing, row.closing)]),
      ),
      rowOf("total", [t("fields.total"), ...figures(statement[side].ageing, statement[side].total)]),
    ];
  };
  return {
    ...letterhead(issue, t("documents.titles.balances"), statement),
    summary: (["toPay", "toCollect"] as const).map((side) => {
      const total = statement.isCut ? owed?.[side] : magnitude(statement[side].total);
      return {
        label: t(`figures.${side}`),
        text: total === undefined ? "…" : translator.money(total, book.currency),
      };
    }),
    columns: [
      { title: t("fields.party"), type: "details" },
      ...AGE_BUCKETS.map((bucket) => ({ title: t(`ageing.${bucket}`), type: "figure" as const })),
      { title: t("fields.balance"), type: "figure" },
    ],
    rows:
      statement.rows.length > 0
        ? [...section("toCollect"), ...section("toPay")].slice(0, statement.isCut ? -1 : undefined)
        : [rowOf("message", [t("documents.noneOpen")])],
  };
}
