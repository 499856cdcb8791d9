import { billState, may, type BillPayment, type BillStanding } from "@daybook/core";
import { billHistory, findBill, undoBillPayment, type Expensed } from "@daybook/store";
import type { ReactNode } from "react";
import { Button, IconButton } from "../../components/Button";
import { Card, Columns } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { HistoryGroup } from "../../components/HistoryGroup";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Screen } from "../../components/layout/Screen";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { ShareReminder } from "./ReminderParts";
import { useExpenseRemark } from "./useExpenseRemark";

type Payment = BillPayment & Expensed;

const STATE_WORDS = {
  upcoming: ["bills.upcoming", "muted"],
  overdue: ["figures.overdue", "negative"],
  paid: ["statuses.paid", "positive"],
  paused: ["bills.paused", "muted"],
} as const;

function History({ payments }: { payments: Payment[] }): ReactNode {
  const { t, day } = useTranslator();
  const [book, write, remarkOn] = [useBook(), useWrite(), useExpenseRemark()];
  const renderRow = (payment: Payment): ReactNode => {
    const { id, paidOn, forDueDate, amountMinor } = payment;
    return (
      <Row
        key={id}
        title={t("bills.paidOn", { day: day(paidOn) })}
        subtitle={dotted(t("parties.dueOn", { day: day(forDueDate) }), remarkOn(payment))}
        value={book.money(amountMinor)}
        trailing={
          may(book.access, "delete", "billPayment") && (
            <IconButton
              label={t("bills.undoPayment", { day: day(forDueDate) })}
              icon="restore"
              tone="muted"
              onPress={() =>
                write((writer) => undoBillPayment(writer, book.id, id), t("bills.paymentUndone"))
              }
            />
          )
        }
      />
    );
  };
  return <HistoryGroup title={t("bills.history")} items={payments} renderRow={renderRow} />;
}

function BillDetails({ bill, payments }: { bill: BillStanding; payments: Payment[] }): ReactNode {
  const { t, day } = useTranslator();
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const { id, name, nextDue } = bill;
  const amount = book.money(bill.amountMinor);
  const [stateWord, stateTone] = STATE_WORDS[billState(bill, today)];
  const mayEdit = may(book.access, "update", "bill");
  const edit = (
    <IconButton label={t("bills.edit")} icon="edit" onPress={() => navigate("BillForm", { id })} />
  );
  return (
    <Screen title={name} actions={mayEdit && edit}>
      <Card>
        <Figure
          label={t("fields.amount")}
          value={amount}
          size="hero"
          caption={t(stateWord)}
          captionTone={stateTone}
        />
        <Columns>
          <Figure label={t("fields.dueDate")} value={day(nextDue ?? bill.dueDate)} size="strong" />
          <Figure label={t("bills.repeat")} value={t(`bills.repeats.${bill.repeat}`)} size="strong" />
        </Columns>
      </Card>
      {nextDue && bill.active && (
        <>
          {mayEdit && (
            <Button
              label={t("bills.markPaid")}
              icon="payment"
              onPress={() => navigate("BillPayment", { billId: id, dueDate: nextDue })}
            />
          )}
          <ShareReminder message={t("bills.message", { name, amount, day: day(nextDue) })} />
        </>
      )}
      <History payments={payments} />
    </Screen>
  );
}

export function BillScreen({ id }: { id: string }): ReactNode {
  const book = useBook();
  const query = useRead([id], async (db) => {
    const bill = await findBill(db, book.id, id);
    return bill && { bill, payments: await billHistory(db, book.id, id) };
  });
  return <RecordScreen query={query}>{(found) => <BillDetails {...found} />}</RecordScreen>;
}
