import { countOf, flowsOf, may } from "@daybook/core";
import { checkExportFits } from "@daybook/documents";
import { listSubtotals, recordsToExport, type TransactionFilter } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { Card, Columns } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { Field } from "../../components/form/Field";
import { Select } from "../../components/form/Select";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { Notice } from "../../components/Notice";
import { optionsOf, Segmented } from "../../components/Segmented";
import { useActiveBooks, useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useRemembered } from "../../state/settings";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { CustomDays } from "./ChoiceChips";
import { attempt, useChoices, usePaper } from "./choices";
import { EXPORT_SPANS, exportPaperwork, exportsLedgers, isNarrowed, rangeOf } from "./exportPaperwork";
import { FORMATS, sharePaperwork, type Format } from "./paperwork";
import { useJob } from "./useJob";

/** Exports a chosen book and period, or with `filter`, what the Transactions tab is showing. */
export function ExportScreen({ filter: shown = {} }: { filter?: TransactionFilter }): ReactNode {
  const given = isNarrowed(shown) || shown.from || shown.to ? shown : undefined;
  const translator = useTranslator();
  const { t, explain, money } = translator;
  const [open, store, today] = [useBook(), useStore(), useToday()];
  const books = useActiveBooks().filter(({ access }) => may(access, "read", "transaction"));
  const [bookId, setBookId] = useState(open.id);
  const book = (bookId !== open.id && books.find(({ id }) => id === bookId)) || open;
  const [choice, choose] = useChoices("export", "everything");
  const [format, setFormat] = useRemembered<Format>("exportFormat", "csv");
  const [paper] = usePaper();
  const job = useJob<Format>();

  const { made: filter, refusal } = attempt(() => given ?? rangeOf(choice, book, today));
  const totals = useRead([book.id, filter], (db) => listSubtotals(db, book, filter!), { enabled: !refusal });
  const withLedgers = format === "xlsx" && filter !== undefined && exportsLedgers(book, filter);
  const share = (): unknown =>
    job.run(format, async (progress) => {
      const records = await store.read(async (db) => {
        checkExportFits(format, countOf(await listSubtotals(db, book, filter!)));
        return recordsToExport(db, book, filter!, withLedgers);
      });
      checkExportFits(format, records.entries.length);
      await sharePaperwork(
        exportPaperwork(records, filter!, withLedgers, { book, translator, today }, paper),
        format,
        progress,
      );
    });

  return (
    <Screen
      title={t("exporting.title")}
      bookless={!given}
      footer={
        <Button
          label={t("exporting.title")}
          icon="export"
          busy={job.running !== null}
          disabled={!filter}
          onPress={share}
        />
      }
    >
      {given ? (
        <Notice icon="filter" text={t("exporting.filtered")} />
      ) : (
        <>
          <Select
            label={t("fields.book")}
            choices={books.map(({ id, name }) => ({ value: id, label: name }))}
            value={book.id}
            onChange={setBookId}
          />
          <Select
            label={t("fields.period")}
            choices={optionsOf<typeof choice.span>(EXPORT_SPANS, (span) => t(`spans.${span}`))}
            value={choice.span}
            onChange={(span) => choose({ span })}
          />
          <CustomDays choice={choice} onChange={choose} />
        </>
      )}
      <Field label={t("exporting.format")} hint={withLedgers ? t("exporting.workbook") : undefined} bare>
        <Segmented
          label={t("exporting.format")}
          options={optionsOf(FORMATS, (name) => t(`exporting.formats.${name}`))}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {refusal ? (
        <Notice tone="negative" text={explain(refusal)} />
      ) : (
        <Loaded query={totals}>
          {(subtotals) => (
            <Card title={t("exporting.count", { count: countOf(subtotals) })}>
              <Columns>
                <Figure
                  label={t("figures.moneyIn")}
                  value={money(flowsOf(subtotals).moneyIn, book.currency)}
                  tone="positive"
                />
                <Figure
                  label={t("figures.moneyOut")}
                  value={money(flowsOf(subtotals).moneyOut, book.currency)}
                  tone="negative"
                />
              </Columns>
            </Card>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
