import { BILL_REPEATS, may, type BillStanding, type Day } from "@daybook/core";
import { deleteBill, findBill, payBill, saveBill } from "@daybook/store";
import type { ReactNode } from "react";
import { CategoryField } from "../../components/form/CategoryField";
import { SegmentedField, ToggleField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { DeleteButton, EditedRecord, type Edited } from "../../components/form/EditedRecord";
import { FormScreen } from "../../components/form/FormScreen";
import { AmountField, readDays, TextField } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { dotted } from "../../components/Row";
import { optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { writeWithUndo } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { askToNotify } from "../../state/notifications";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { RemindField } from "./ReminderParts";

function BillForm({ stored, ids }: Edited<BillStanding>): ReactNode {
  const { t } = useTranslator();
  const [book, store, today, amounts] = [useBook(), useStore(), useToday(), useAmounts()];
  const { pop } = useNavigator();
  const start = {
    name: stored?.name ?? "",
    amountMinor: amounts.toText(stored?.amountMinor),
    dueDate: stored ? (stored.nextDue ?? stored.dueDate) : today,
    repeat: stored?.repeat ?? "monthly",
    remindDaysBefore: String(stored?.remindDaysBefore ?? 1),
    categoryId: stored?.categoryId ?? null,
    isPaused: stored?.active === false,
  };
  const form = useFormOf(start, Boolean(stored));
  const isSettled = stored?.nextDue === null;

  async function save({ isPaused, ...values }: typeof start): Promise<void> {
    const amountMinor = amounts.read(values.amountMinor);
    const remindDaysBefore = readDays(values.remindDaysBefore) ?? 0;
    await store.write((writer) =>
      saveBill(writer, { ...values, ...ids, amountMinor, remindDaysBefore, active: !isPaused }),
    );
    if (!book.sample) askToNotify();
  }

  return (
    <FormScreen
      title={t(stored ? "bills.edit" : "bills.add")}
      form={form}
      onSave={save}
      more={({ leave }) =>
        stored && (
          <>
            <DeleteButton
              remove={(writer) => deleteBill(writer, book.id, ids.id)}
              onDeleted={() => leave(() => pop(2))}
            />
            <Text look="small" tone="muted" align="center">
              {t("bills.deleteHint")}
            </Text>
          </>
        )
      }
    >
      <TextField name="name" label={t("fields.name")} autoFocus={!stored} />
      <AmountField name="amountMinor" label={t("fields.amount")} />
      {!isSettled && <DateField name="dueDate" label={t("fields.dueDate")} />}
      <SegmentedField
        name="repeat"
        label={t("bills.repeat")}
        options={optionsOf(BILL_REPEATS, (repeat) => t(`bills.repeats.${repeat}`))}
      />
      <RemindField />
      <CategoryField kind="expense" optional />
      {stored && !isSettled && (
        <ToggleField name="isPaused" label={t("bills.paused")} hint={t("bills.pausedHint")} />
      )}
    </FormScreen>
  );
}

export const BillFormScreen = ({ id }: { id?: string }): ReactNode => (
  <EditedRecord id={id} find={findBill} form={(edited) => <BillForm {...edited} />} />
);

function PaymentForm({ bill, dueDate }: { bill: BillStanding; dueDate: Day }): ReactNode {
  const { t, day } = useTranslator();
  const [book, store, today, amounts] = [useBook(), useStore(), useToday(), useAmounts()];
  const maySpend = may(book.access, "create", "transaction");
  const form = useFormOf({ amountMinor: amounts.toText(bill.amountMinor), paidOn: today, asExpense: true });
  return (
    <FormScreen
      title={t("bills.markPaid")}
      form={form}
      onSave={async ({ amountMinor, paidOn, asExpense }) => {
        const due = { bookId: book.id, billId: bill.id, forDueDate: dueDate };
        await writeWithUndo(store, t("bills.markedPaid"), (writer) =>
          payBill(writer, { ...due, amountMinor: amounts.read(amountMinor), paidOn }, asExpense && maySpend),
        );
      }}
    >
      <Text look="strong">{dotted(bill.name, t("parties.dueOn", { day: day(dueDate) }))}</Text>
      <AmountField name="amountMinor" label={t("fields.amount")} large />
      <DateField name="paidOn" label={t("fields.date")} />
      {maySpend && (
        <ToggleField
          name="asExpense"
          label={t("bills.asExpense")}
          hint={book.category(bill.categoryId)?.name}
        />
      )}
    </FormScreen>
  );
}

export const BillPaymentScreen = ({ billId, dueDate }: { billId: string; dueDate: Day }): ReactNode => (
  <EditedRecord
    id={billId}
    find={findBill}
    form={({ stored }) => stored && <PaymentForm bill={stored} dueDate={dueDate} />}
  />
);
