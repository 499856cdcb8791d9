import {
  importTotals,
  type ImportTotals,
  type PlannedRow,
  type PlanOptions,
  type RejectedRow,
} from "@daybook/core";
import { rejectedCsv, type Reading } from "@daybook/documents/import";
import { previewImport, saveImport, type PreviewedPlan } from "@daybook/store/import";
import { useState } from "react";
import { useBook } from "../../hooks/useBook";
import { useFileJob, type FileJob } from "../../hooks/useFileJob";
import { useRead, type Query } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { KIND_NAMES } from "./kinds";
import { shareCsv } from "./shareCsv";
import { keepLastImport } from "./useLastImport";
import type { Source } from "./useSource";

export interface PreviewOptions extends Required<PlanOptions> {
  withCompanions: boolean;
}

export interface Preview {
  plan: PreviewedPlan;
  saved: PlannedRow[];
  duplicates: PlannedRow[];
  /** By the reader and by the book's rules, in the order of the file. */
  rejected: RejectedRow[];
  totals: ImportTotals;
}

export interface PreviewControls {
  query: Query<Preview>;
  options: PreviewOptions;
  setOptions: (options: Partial<PreviewOptions>) => void;
  shareRejected: (rejected: RejectedRow[]) => void;
  job: FileJob;
  save: () => void;
}

function previewOf(plan: PreviewedPlan, readings: Reading[]): Preview {
  const saved = plan.rows.filter((row) => row.saved);
  const rejected = [...readings.flatMap((reading) => reading.rejected), ...plan.rejected];
  return {
    plan,
    saved,
    duplicates: plan.rows.filter(({ status }) => status === "duplicate"),
    rejected: [...new Map(rejected.map((row) => [`${row.kind} ${row.line}`, row])).values()].sort(
      (a, b) => a.line - b.line,
    ),
    totals: importTotals(saved.map(({ row }) => row)),
  };
}

export function usePreview({ name, reading, companions }: Source, onSaved: () => void): PreviewControls {
  const translator = useTranslator();
  const { t } = translator;
  const [store, book, today, job] = [useStore(), useBook(), useToday(), useFileJob()];
  const [options, setAll] = useState<PreviewOptions>({
    newRole: "customer",
    keepDuplicates: false,
    withCompanions: true,
  });
  const readings = options.withCompanions ? [reading, ...companions] : [reading];
  const rows = readings.flatMap((sheet) => sheet.rows);

  const query = useRead(
    [options],
    async (db) =>
      previewOf(await previewImport(db, book, rows, options, (preset) => t(`presets.${preset}`)), readings),
    { keepPrevious: true, enabled: job.progress === null },
  );

  function shareRejected(rejected: RejectedRow[]): void {
    const sheets = readings.filter(({ mapping }) => rejected.some(({ kind }) => kind === mapping.kind));
    shareCsv(
      [t("imports.status.rejected"), t(KIND_NAMES[sheets[0]!.mapping.kind]), today],
      rejectedCsv(sheets, rejected, translator),
    );
  }

  return {
    query,
    options,
    setOptions: (change) => setAll({ ...options, ...change }),
    shareRejected,
    job,
    save: () =>
      job.run(async (report) => {
        await report(0.05);
        const { plan, changes } = await store.write((writer) =>
          saveImport(writer, book, rows, {
            ...options,
            previewed: query.isCurrent ? query.data?.plan : undefined,
            onProgress: report,
          }),
        );
        const { saved, rejected } = previewOf(plan, readings);
        keepLastImport({
          store,
          bookId: book.id,
          fileName: name,
          kind: reading.mapping.kind,
          saved: saved.length,
          rejected: rejected.length,
          shareRejected: () => shareRejected(rejected),
          changes,
        });
        onSaved();
      }),
  };
}
