import type { Loan, Repayment } from "@daybook/core";
import { deleteLoan, findLoan, findRecord, saveLoan, saveRepayment } from "@daybook/store";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SegmentedField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { DeleteButton, EditedRecord, type Edited } from "../../components/form/EditedRecord";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { AmountField, readDays, TextField } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { dotted } from "../../components/Row";
import { optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useNavigator } from "../../navigation/useNavigator";
import { askToNotify } from "../../state/notifications";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { RemindField } from "../bills/ReminderParts";
import { DIRECTIONS } from "./LoansScreen";

export interface LoanFormParams {
  id?: string;
  direction?: Loan["direction"];
}

function LoanForm({ stored, ids, ...params }: Edited<Loan> & LoanFormParams): ReactNode {
  const { t } = useTranslator();
  const [book, store, today, amounts] = [useBook(), useStore(), useToday(), useAmounts()];
  const { pop, popTo } = useNavigator();
  const start = {
    direction: stored?.direction ?? params.direction ?? "lent",
    counterparty: stored?.counterparty ?? "",
    principalMinor: amounts.toText(stored?.principalMinor),
    startDate: stored?.startDate ?? today,
    dueDate: stored?.dueDate ?? "",
    remindDaysBefore: String(stored?.remindDaysBefore ?? 1),
  };
  const form = useFormOf(start, Boolean(stored));
  const [direction, dueDate] = useWatch({ control: form.control, name: ["direction", "dueDate"] });

  async function save(values: typeof start): Promise<AfterSave> {
    const loan = await store.write((writer) =>
      saveLoan(writer, {
        ...values,
        ...ids,
        principalMinor: amounts.read(values.principalMinor),
        dueDate: values.dueDate || null,
        remindDaysBefore: values.dueDate ? (readDays(values.remindDaysBefore) ?? 0) : 1,
      }),
    );
    if (loan.dueDate && !book.sample) askToNotify();
    // The list must show the tab that the new loan is on.
    if (!stored) return () => popTo("Loans", { direction: loan.direction });
  }

  return (
    <FormScreen
      title={t(stored ? "loans.edit" : "loans.add")}
      form={form}
      onSave={save}
      more={({ leave }) =>
        stored && (
          <DeleteButton
            remove={(writer) => deleteLoan(writer, book.id, ids.id)}
            onDeleted={() => leave(() => pop(2))}
          />
        )
      }
    >
      <SegmentedField
        name="direction"
        label={t("fields.type")}
        unlabelled
        options={optionsOf(DIRECTIONS, (value) => t(`loans.${value}`))}
      />
      <AmountField name="principalMinor" label={t("fields.amount")} large autoFocus={!stored} />
      <TextField name="counterparty" label={t(`loans.counterparty.${direction}`)} />
      <DateField name="startDate" label={t("fields.date")} />
      <DateField name="dueDate" label={t("fields.dueDate")} optional />
      {dueDate !== "" && <RemindField />}
    </FormScreen>
  );
}

export const LoanFormScreen = ({ id, direction }: LoanFormParams): ReactNode => (
  <EditedRecord id={id} find={findLoan} form={(edited) => <LoanForm {...edited} direction={direction} />} />
);

function RepaymentForm({ stored, ids, loanId }: Edited<Repayment> & { loanId: string }): ReactNode {
  const { t } = useTranslator();
  const [book, store, today, amounts] = [useBook(), useStore(), useToday(), useAmounts()];
  const { data: loan } = useRead([loanId], (db) => findLoan(db, book.id, loanId));
  const form = useFormOf(
    { amountMinor: amounts.toText(stored?.amountMinor), date: stored?.date ?? today },
    Boolean(stored),
  );
  return (
    <FormScreen
      title={t(stored ? "loans.editRepayment" : "loans.addRepayment")}
      form={form}
      onSave={async ({ amountMinor, date }) =>
        void (await store.write((writer) =>
          saveRepayment(writer, { ...ids, loanId, amountMinor: amounts.read(amountMinor), date }),
        ))
      }
      more={({ leave }) =>
        stored && (
          <DeleteButton
            remove={(writer) => writer.remove("repayment", book.id, [ids.id])}
            onDeleted={leave}
          />
        )
      }
    >
      <Text look="strong">
        {loan ? dotted(loan.counterparty, t("ledger.remains", { amount: book.money(loan.remaining) })) : " "}
      </Text>
      <AmountField name="amountMinor" label={t("fields.amount")} large autoFocus={!stored} />
      <DateField name="date" label={t("fields.date")} />
    </FormScreen>
  );
}

export const RepaymentScreen = ({ loanId, id }: { loanId: string; id?: string }): ReactNode => (
  <EditedRecord
    id={id}
    find={(db, ...ids) => findRecord(db, "repayment", ...ids)}
    form={(edited) => <RepaymentForm {...edited} loanId={loanId} />}
  />
);
