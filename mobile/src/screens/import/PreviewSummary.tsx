import { PARTY_ROLES } from "@daybook/core";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card, Columns } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { Toggle } from "../../components/form/ChoiceFields";
import { Field } from "../../components/form/Field";
import { Notice } from "../../components/Notice";
import { dotted } from "../../components/Row";
import { optionsOf, Segmented } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { FLOW_NAMES } from "./kinds";
import type { Preview, PreviewControls } from "./usePreview";
import type { Source } from "./useSource";

const NAMES_AT_FIRST = 8;

function Names({ title, names }: { title: string; names: string[] }): ReactNode {
  const { t } = useTranslator();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? names : names.slice(0, NAMES_AT_FIRST);
  if (names.length === 0) return null;
  return (
    <View>
      <Text look="small" tone="muted">
        {title}
      </Text>
      <Text>{dotted(...shown)}</Text>
      {shown.length < names.length && (
        <Button
          label={t("imports.showAll")}
          variant="link"
          className="-my-2 -ms-3 self-start"
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

interface SummaryProps {
  preview: Preview;
  source: Source;
  controls: PreviewControls;
}

export function PreviewSummary({
  preview,
  source: { reading, companions },
  controls,
}: SummaryProps): ReactNode {
  const { t, period } = useTranslator();
  const { money } = useBook();
  const { plan, totals, rejected, duplicates } = preview;
  const { options, setOptions } = controls;
  const { mapping, skippedLines } = reading;
  const isMixed = options.withCompanions && companions.length > 0;
  const flows = FLOW_NAMES[isMixed ? "transactions" : mapping.kind];
  const asksRole =
    plan.parties.length > 0 &&
    !isMixed &&
    mapping.kind !== "transactions" &&
    mapping.columns.role === undefined;
  const saveRejected = { label: t("imports.saveRejected"), onPress: () => controls.shareRejected(rejected) };
  const namesOf = (records: { name: string }[]): string[] => records.map(({ name }) => name);
  return (
    <>
      <Card title={totals.firstDate ? period({ from: totals.firstDate, to: totals.lastDate! }) : undefined}>
        <Columns>
          <Figure
            label={t(flows.in)}
            value={money(totals.moneyIn)}
            tone={mapping.kind === "transactions" ? "positive" : "plain"}
          />
          <Figure
            label={t(flows.out)}
            value={money(totals.moneyOut)}
            tone={mapping.kind === "transactions" ? "negative" : "plain"}
          />
        </Columns>
        <Names
          title={t("imports.newCategories", { count: plan.categories.length })}
          names={namesOf(plan.categories)}
        />
        <Names
          title={t("imports.newParties", { count: plan.parties.length })}
          names={namesOf(plan.parties)}
        />
        {asksRole && (
          <Field label={t("imports.newRole")} bare>
            <Segmented
              label={t("imports.newRole")}
              options={optionsOf(PARTY_ROLES, (role) => t(`roles.${role}`))}
              value={options.newRole}
              onChange={(newRole) => setOptions({ newRole })}
            />
          </Field>
        )}
        <Names title={t("imports.skipped")} names={skippedLines.map((line) => t("imports.line", { line }))} />
        {companions.length > 0 && (
          <Toggle
            label={t("imports.otherSheets")}
            hint={dotted(...companions.map(({ table }) => table.name))}
            value={options.withCompanions}
            onChange={(withCompanions) => setOptions({ withCompanions })}
          />
        )}
        {duplicates.some(({ row }) => row.entity !== "party") && (
          <Toggle
            label={t("imports.keepDuplicates")}
            hint={t("imports.duplicates", { count: duplicates.length })}
            value={options.keepDuplicates}
            onChange={(keepDuplicates) => setOptions({ keepDuplicates })}
          />
        )}
      </Card>
      {rejected.length > 0 && (
        <Notice
          tone="accent"
          text={t("imports.rejected", { count: rejected.length })}
          action={saveRejected}
        />
      )}
    </>
  );
}
