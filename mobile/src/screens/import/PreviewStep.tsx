import type { PlannedRow, RejectedRow } from "@daybook/core";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { ProgressBar } from "../../components/Figure";
import { Screen } from "../../components/layout/Screen";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Notice } from "../../components/Notice";
import { useTranslator } from "../../state/translator";
import { PlannedLine, RejectedLine } from "./PreviewRows";
import { PreviewSummary } from "./PreviewSummary";
import { usePreview, type Preview } from "./usePreview";
import type { Source } from "./useSource";

const STATUSES = ["new", "updated", "duplicate", "rejected"] as const;
type Status = (typeof STATUSES)[number];

/** Rejected rows come first, where they will be seen. */
function rowsWith(status: Status | null, { plan, rejected }: Preview): (PlannedRow | RejectedRow)[] {
  if (status === null) return [...rejected, ...plan.rows];
  return status === "rejected" ? rejected : plan.rows.filter((row) => row.status === status);
}

export function PreviewStep({ source, onSaved }: { source: Source; onSaved: () => void }): ReactNode {
  const { t, number } = useTranslator();
  const controls = usePreview(source, onSaved);
  const [filter, setFilter] = useState<Status | null>(null);
  const { query, job } = controls;
  const readings = [source.reading, ...source.companions];
  const count = query.data?.saved.length ?? 0;

  const footer = query.data && (
    <>
      {job.failure && <Notice tone="negative" text={job.failure} />}
      {job.progress !== null && <ProgressBar label={t("imports.saving")} fraction={job.progress} />}
      <Button
        label={count === 0 ? t("imports.nothingToImport") : t("imports.confirm", { count })}
        disabled={count === 0}
        busy={job.progress !== null}
        onPress={controls.save}
      />
    </>
  );
  const header = (preview: Preview): ReactNode => (
    <View className="gap-3 px-4 pt-4">
      <PreviewSummary preview={preview} source={source} controls={controls} />
      <ChipRow>
        {STATUSES.map((status) => {
          const { length } = rowsWith(status, preview);
          const label = t("documents.labelled", {
            label: t(`imports.status.${status}`),
            value: number(length),
          });
          const toggle = (): void => setFilter(filter === status ? null : status);
          return (
            (length > 0 || filter === status) && (
              <Chip key={status} label={label} selected={filter === status} onPress={toggle} />
            )
          );
        })}
      </ChipRow>
    </View>
  );
  return (
    <Screen title={t("imports.preview")} scrolls={false} footer={footer}>
      <Loaded query={query}>
        {(preview) => (
          <List
            data={rowsWith(filter, preview)}
            getItemType={(item) => ("refusal" in item ? "rejected" : "planned")}
            renderItem={({ item }) =>
              "refusal" in item ? (
                <RejectedLine rejected={item} readings={readings} />
              ) : (
                <PlannedLine planned={item} />
              )
            }
            ListHeaderComponent={<>{header(preview)}</>}
            ListEmptyComponent={
              <EmptyState
                icon="sheet"
                title={t("imports.rows", { count: 0 })}
                hint={t("imports.noRowsHint")}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
