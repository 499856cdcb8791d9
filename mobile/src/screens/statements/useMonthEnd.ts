import { chunks, earlierOf, laterOf, type PartyStatement } from "@daybook/core";
import { nameParts, partyReport, type Report } from "@daybook/documents";
import { partyLedgers } from "@daybook/store";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { useToday } from "../../state/today";
import { translatorFor, useTranslator } from "../../state/translator";
import { statementFor, useNoteStatements, usePaper, type StatementChoices } from "./choices";
import { useJob, type Job } from "./useJob";

export type Delivery = "pdf" | "zip";

export interface MonthEnd extends Omit<Job<Delivery>, "run"> {
  /** Makes and shares the statements of these parties, each in its own language. Says whether it did. */
  send: (partyIds: readonly string[], delivery: Delivery) => Promise<boolean>;
}

/** Few enough that reading their lines never holds the screen up. */
const PARTIES_PER_READ = 20;
const READING_SHARE = 0.2;

export function useMonthEnd(choices: StatementChoices): MonthEnd {
  const { t, language } = useTranslator();
  const [book, store, today, noteStatements] = [useBook(), useStore(), useToday(), useNoteStatements()];
  const [paper] = usePaper();
  const { run, ...job } = useJob<Delivery>();

  const send: MonthEnd["send"] = (partyIds, delivery) =>
    run(delivery, async (progress) => {
      const statements: PartyStatement[] = [];
      const reports: Report[] = [];
      for (const ids of chunks(partyIds, PARTIES_PER_READ)) {
        for (const ledger of await store.read((db) => partyLedgers(db, book.id, ids))) {
          const statement = statementFor(ledger, choices, book, today);
          const translator = await translatorFor(ledger.party.language ?? language);
          statements.push(statement);
          reports.push(partyReport(statement, { book, translator, today, notes: choices.notes }));
          await progress((reports.length / partyIds.length) * READING_SHARE);
        }
      }
      const to = statements.map((statement) => statement.to).reduce(laterOf);
      const from = statements
        .map((statement) => ("from" in statement ? statement.from : to))
        .reduce(earlierOf);
      const name =
        reports.length === 1 ? reports[0]!.name : nameParts(book, t("statements.several"), { from, to });
      const { sharePdf, shareZip } = await import("./printing");
      const share = delivery === "zip" ? shareZip : sharePdf;
      await share(reports, name, paper, (done) => progress(READING_SHARE + done * (1 - READING_SHARE)));
      await noteStatements(statements);
    });
  return { ...job, send };
}
