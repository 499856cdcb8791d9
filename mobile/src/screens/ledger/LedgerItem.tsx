import { daysLate, faceValueOf, paymentStatus, type LedgerLine } from "@daybook/core";
import type { LedgerRow } from "@daybook/store";
import type { ReactNode } from "react";
import { Badge } from "../../components/Chip";
import { IconDisc } from "../../components/Icon";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { balancePhrase, lineTitle } from "../../lib/balances";
import { nearDay } from "../../lib/dates";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

export function useOpenLine(): (line: LedgerLine) => void {
  const { push } = useNavigator();
  return ({ id, source }) => push(source === "transaction" ? "Transaction" : "Entry", { id });
}

/** A ledger line, with the balance after it. */
export function LedgerItem({ row }: { row: LedgerRow }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [book, today, openLine] = [useBook(), useToday(), useOpenLine()];
  const amount = faceValueOf(row);
  const paidThen = Math.min(row.gave, row.got);
  const gives =
    row.gave > row.got || (row.gave === row.got && (row.kind === "sale" || row.kind === "income"));
  const status = paymentStatus(amount, row.open);
  const late = daysLate(row.agesFrom, today);
  const label = row.agesFrom ? t(`statuses.${status}`) : t("parties.states.advance");
  return (
    <Row
      leading={<IconDisc name={gives ? "moneyOut" : "moneyIn"} tone={gives ? "negative" : "positive"} />}
      title={lineTitle(translator, row)}
      tag={status !== "paid" && <Badge label={label} tone={late > 0 ? "negative" : "accent"} />}
      subtitle={dotted(
        nearDay(translator, row.date, today),
        late > 0 && t("parties.daysLate", { count: late }),
        status === "partial" && t("transactions.stillOpen", { amount: book.money(Math.abs(row.open)) }),
        paidThen > 0 && t("ledger.paidThen", { amount: book.money(paidThen) }),
        row.method && t(`methods.${row.method}`),
        row.note,
      )}
      // A line that is partly paid has two more figures to show.
      subtitleLines={status === "partial" ? 4 : 2}
      value={book.money(amount)}
      valueTone={gives ? "plain" : "positive"}
      caption={balancePhrase(translator, book, row.balance)}
      onPress={() => openLine(row)}
    />
  );
}
