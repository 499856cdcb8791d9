import { STATEMENT_SPANS } from "@daybook/core";
import { useState, type ReactNode } from "react";
import { Columns } from "../../components/Card";
import { Chip, ChipRow } from "../../components/Chip";
import { Field } from "../../components/form/Field";
import { PickerSheet, type Choice } from "../../components/PickerSheet";
import { optionsOf, Segmented } from "../../components/Segmented";
import { DayInput } from "../../platform/DayInput";
import { useTranslator } from "../../state/translator";
import { usePaper, type PeriodChoice, type StatementChoices } from "./choices";

interface ChoiceChipProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows what is chosen, and opens the other choices. */
export function ChoiceChip<Value>({ onChange, ...picker }: ChoiceChipProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = picker.choices.find(({ value }) => value === picker.value);
  return (
    <>
      <Chip label={chosen?.label ?? picker.title} icon="open" onPress={() => setOpen(true)} />
      {isOpen && <PickerSheet {...picker} onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PaperChip(): ReactNode {
  const { t } = useTranslator();
  const [paper, setPaper] = usePaper();
  const papers = optionsOf(["a4", "letter"] as const, (size) => t(`statements.papers.${size}`));
  return <ChoiceChip title={t("statements.paper")} choices={papers} value={paper} onChange={setPaper} />;
}

interface PeriodProps {
  choice: PeriodChoice;
  /** For a document as of one day, which has no start. */
  asOf?: boolean;
  onChange: (changes: Partial<PeriodChoice>) => void;
}

export function PeriodChip({ choice: { span }, asOf, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslator();
  const days: Choice<PeriodChoice["span"]>[] = [
    // Every span but last month ends today.
    {
      value: span === "lastMonth" || span === "custom" ? "sinceSettled" : span,
      label: t("statements.today"),
    },
    { value: "lastMonth", label: t("statements.endOfLastMonth") },
    { value: "custom", label: t("spans.custom") },
  ];
  return (
    <ChoiceChip
      title={t(asOf ? "documents.asOf" : "fields.period")}
      choices={asOf ? days : optionsOf([...STATEMENT_SPANS, "custom" as const], (name) => t(`spans.${name}`))}
      value={span}
      onChange={(next) => onChange({ span: next })}
    />
  );
}

/** The date fields of a custom period. */
export function CustomDays({ choice, asOf, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslator();
  if (choice.span !== "custom") return null;
  const field = (end: "from" | "to", label: string): ReactNode => (
    <Field label={label}>
      <DayInput label={label} value={choice[end]} onChange={(day) => onChange({ [end]: day })} />
    </Field>
  );
  return asOf ? (
    field("to", t("documents.asOf"))
  ) : (
    <Columns>
      {field("from", t("fields.from"))}
      {field("to", t("fields.to"))}
    </Columns>
  );
}

interface StatementControlsProps {
  choices: StatementChoices;
  onChange: (changes: Partial<StatementChoices>) => void;
  /** More chips. */
  children?: ReactNode;
}

/** The kind, period, paper and notes of a party's statement. */
export function StatementControls({ choices, onChange, children }: StatementControlsProps): ReactNode {
  const { t } = useTranslator();
  const period = { choice: choices, asOf: choices.kind === "outstanding", onChange };
  return (
    <>
      <Segmented
        label={t("fields.type")}
        options={optionsOf(["activity", "outstanding"] as const, (kind) => t(`statements.kinds.${kind}`))}
        value={choices.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <ChipRow>
        <PeriodChip {...period} />
        {children}
        <PaperChip />
        <Chip
          label={t("statements.notes")}
          selected={choices.notes}
          onPress={() => onChange({ notes: !choices.notes })}
        />
      </ChipRow>
      <CustomDays {...period} />
    </>
  );
}
