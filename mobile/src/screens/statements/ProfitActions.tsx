import type { Period } from "@daybook/core";
import { nameParts, profitReport, profitSheet } from "@daybook/documents";
import { profitFor } from "@daybook/store";
import type { ReactNode } from "react";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { usePaper } from "./choices";
import type { Paperwork } from "./paperwork";
import { ShareButtons } from "./ShareButtons";

/** The open book's profit and loss for a period, as files. */
export function ProfitActions({ period }: { period: Period }): ReactNode {
  const translator = useTranslator();
  const [book, store, today] = [useBook(), useStore(), useToday()];
  const [paper] = usePaper();
  const paperwork = async (): Promise<Paperwork> => {
    const profit = await store.read((db) => profitFor(db, book, period));
    const [figures, issue] = [
      { period, profit, categories: book.categories },
      { book, translator, today },
    ];
    return {
      name: nameParts(book, translator.t("documents.titles.profit"), period),
      direction: translator.direction,
      paper,
      report: () => profitReport(figures, issue),
      sheets: () => [profitSheet(figures, issue)],
    };
  };
  return <ShareButtons paperwork={paperwork} quiet />;
}
