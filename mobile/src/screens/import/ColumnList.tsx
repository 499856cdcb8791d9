import { assignColumn, fieldName, FIELDS, textOf, type Columns, type Field } from "@daybook/documents/import";
import { useState, type ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { dotted, Row } from "../../components/Row";
import { useTranslator } from "../../state/translator";
import { SettingRow } from "./SettingRow";
import type { Source } from "./useSource";

const SAMPLES = 2;

/** Each field with its column and the first of that column's values. Fields with no column show on request. */
export function ColumnList({
  reading,
  onChange,
}: {
  reading: Source["reading"];
  onChange: (columns: Columns) => void;
}): ReactNode {
  const { t } = useTranslator();
  const [showsAll, setShowsAll] = useState(false);
  const { heads, records, missing, mapping } = reading;
  const top = records.slice(0, 50);
  const samples = heads.map((_, column) =>
    dotted(
      ...[...new Set(top.map(({ cells }) => textOf(cells[column]).slice(0, 200)))]
        .filter(Boolean)
        .slice(0, SAMPLES),
    ),
  );
  const choices = [
    { value: null, label: t("imports.none") },
    ...heads.map((head, value) => ({
      value,
      label: head.slice(0, 60) || t("imports.column", { number: value + 1 }),
      row: { subtitle: samples[value] },
    })),
  ];
  const all: readonly Field[] = FIELDS[mapping.kind];
  const shown = all.filter((field) => showsAll || missing.length > 0 || mapping.columns[field] !== undefined);

  return (
    <RowGroup title={t("imports.columnsTitle")}>
      {shown.map((field) => {
        const value = mapping.columns[field] ?? null;
        const choose = (column: number | null): void =>
          onChange(assignColumn(mapping.columns, field, column ?? undefined));
        const setting = { label: t(fieldName(mapping.kind, field)), value, choices, choose };
        if (missing.includes(field))
          return (
            <SettingRow key={field} setting={setting} value={t("imports.needed")} valueTone="negative" />
          );
        return (
          <SettingRow
            key={field}
            setting={setting}
            subtitle={samples[value ?? -1]}
            valueTone={value === null ? "muted" : "plain"}
          />
        );
      })}
      {shown.length < all.length && (
        <Row title={t("imports.moreFields")} icon="add" tone="accent" onPress={() => setShowsAll(true)} />
      )}
    </RowGroup>
  );
}
