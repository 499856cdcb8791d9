import type { Budget, Goal } from "@daybook/core";
import { findRecord, goalStart, saveBudget, saveGoal } from "@daybook/store";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { CategoryField } from "../../components/form/CategoryField";
import { SegmentedField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { DeleteButton, EditedRecord, type Edited } from "../../components/form/EditedRecord";
import { FormScreen } from "../../components/form/FormScreen";
import { AmountField, TextField } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { optionsOf } from "../../components/Segmented";
import { useAmounts } from "../../hooks/useAmounts";
import { useStore } from "../../hooks/useStore";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

function BudgetForm({ stored, ids }: Edited<Budget>): ReactNode {
  const { t } = useTranslator();
  const [store, amounts] = [useStore(), useAmounts()];
  const form = useFormOf(
    {
      limitMinor: amounts.toText(stored?.limitMinor),
      categoryId: stored?.categoryId ?? "",
      period: stored?.period ?? "monthly",
    },
    Boolean(stored),
  );
  const period = useWatch({ control: form.control, name: "period" });
  return (
    <FormScreen
      title={t(stored ? "budgets.edit" : "budgets.add")}
      form={form}
      onSave={async (values) =>
        void (await store.write((writer) =>
          saveBudget(writer, { ...values, ...ids, limitMinor: amounts.read(values.limitMinor) }),
        ))
      }
      more={({ leave }) =>
        stored && (
          <DeleteButton
            remove={(writer) => writer.remove("budget", ids.bookId, [ids.id])}
            onDeleted={leave}
          />
        )
      }
    >
      <AmountField name="limitMinor" label={t("budgets.limit")} large autoFocus={!stored} />
      <CategoryField kind="expense" />
      <SegmentedField
        name="period"
        label={t("fields.period")}
        hint={period === "weekly" ? t("budgets.weekHint") : undefined}
        options={optionsOf(["weekly", "monthly"] as const, (value) => t(`bills.repeats.${value}`))}
      />
    </FormScreen>
  );
}

export const BudgetScreen = ({ id }: { id?: string }): ReactNode => (
  <EditedRecord
    id={id}
    find={(db, ...ids) => findRecord(db, "budget", ...ids)}
    form={(edited) => <BudgetForm {...edited} />}
  />
);

function GoalForm({ stored, ids }: Edited<Goal>): ReactNode {
  const { t, day } = useTranslator();
  const [store, today, amounts] = [useStore(), useToday(), useAmounts()];
  const start = {
    name: stored?.name ?? "",
    targetMinor: amounts.toText(stored?.targetMinor),
    targetDate: stored?.targetDate ?? "",
    mode: stored?.mode ?? "netSavings",
    manualSavedMinor: amounts.toText(stored?.manualSavedMinor || null),
  };
  const form = useFormOf(start, Boolean(stored));
  const isManual = useWatch({ control: form.control, name: "mode" }) === "manual";

  async function save(values: typeof start): Promise<void> {
    await store.write((writer) =>
      saveGoal(writer, {
        ...values,
        ...ids,
        targetMinor: amounts.read(values.targetMinor),
        targetDate: values.targetDate || null,
        manualSavedMinor: amounts.peek(values.manualSavedMinor) ?? 0,
      }),
    );
  }

  return (
    <FormScreen
      title={t(stored ? "goals.edit" : "goals.add")}
      form={form}
      onSave={save}
      more={({ leave }) =>
        stored && (
          <DeleteButton remove={(writer) => writer.remove("goal", ids.bookId, [ids.id])} onDeleted={leave} />
        )
      }
    >
      <TextField name="name" label={t("fields.name")} autoFocus={!stored} />
      <AmountField name="targetMinor" label={t("goals.target")} />
      <DateField name="targetDate" label={t("goals.targetDate")} optional />
      <SegmentedField
        name="mode"
        label={t("goals.mode")}
        hint={isManual ? undefined : t("goals.netSince", { day: day(stored ? goalStart(stored) : today) })}
        options={optionsOf(["netSavings", "manual"] as const, (mode) => t(`goals.modes.${mode}`))}
      />
      {isManual && <AmountField name="manualSavedMinor" label={t("goals.saved")} optional />}
    </FormScreen>
  );
}

export const GoalScreen = ({ id }: { id?: string }): ReactNode => (
  <EditedRecord
    id={id}
    find={(db, ...ids) => findRecord(db, "goal", ...ids)}
    form={(edited) => <GoalForm {...edited} />}
  />
);
