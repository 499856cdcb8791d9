import { may, type BillPayment } from "@daybook/core";
import type { Expensed } from "@daybook/store";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";

/** Says why a payment and the book's expenses differ. Staff who see only some transactions cannot know of none. */
export function useExpenseRemark(): (payment: BillPayment & Expensed) => string | false {
  const { t } = useTranslator();
  const book = useBook();
  return ({ amountMinor, expenseMinor }) =>
    expenseMinor === null
      ? may(book.access, "read", "transaction") && t("bills.noExpense")
      : expenseMinor !== amountMinor && t("bills.otherExpense", { amount: book.money(expenseMinor) });
}
