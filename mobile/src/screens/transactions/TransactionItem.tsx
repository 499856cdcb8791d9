import { isInflow, isOwnersMoney, paymentStatus, signedAmount, transactionKind } from "@daybook/core";
import type { TransactionRow } from "@daybook/store";
import type { ReactNode } from "react";
import { Badge } from "../../components/Chip";
import { IconDisc } from "../../components/Icon";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { nearDay } from "../../lib/dates";
import { memoByValue } from "../../lib/memoByValue";
import { seesLedgers } from "../../navigation/tabs";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

interface Props {
  transaction: TransactionRow;
  /** Shows its date, in a list with no day headings. */
  dated?: boolean;
}

export const TransactionItem = memoByValue(function TransactionItem({
  transaction,
  dated,
}: Props): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const { id, flag, note, partyName, amountMinor, open, date } = transaction;
  const names = [
    partyName,
    flag && t(`kinds.${transactionKind(transaction)}`),
    note,
    book.category(transaction.categoryId)?.name,
  ];
  const [title = t(`types.${transaction.type}`), ...details] = names.filter((name): name is string =>
    Boolean(name),
  );
  // Later payments are ledger entries, so without those a party's sale would look less paid than it is.
  const status = seesLedgers(book) || !transaction.partyId ? paymentStatus(amountMinor, open) : "paid";
  const isIn = isInflow(transaction);
  return (
    <Row
      leading={
        <IconDisc
          name={isIn ? "moneyIn" : "moneyOut"}
          tone={isOwnersMoney(transaction) ? "muted" : isIn ? "positive" : "negative"}
        />
      }
      title={title}
      tag={status !== "paid" && <Badge label={t(`statuses.${status}`)} tone="accent" />}
      subtitle={dotted(dated && nearDay(translator, date, today), ...details)}
      value={book.money(signedAmount(transaction), { signed: true })}
      valueTone={isIn ? "positive" : "plain"}
      caption={
        status === "partial" ? t("transactions.stillOpen", { amount: book.money(Math.abs(open)) }) : undefined
      }
      onPress={() => navigate("Transaction", { id })}
    />
  );
});
