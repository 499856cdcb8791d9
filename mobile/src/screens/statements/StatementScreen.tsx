import { may, type Language } from "@daybook/core";
import { useMemo, useState, type ReactNode } from "react";
import { LANGUAGE_CHOICES } from "../../components/form/locale-choices";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { useToday } from "../../state/today";
import { translatorFor, useTranslator } from "../../state/translator";
import { ChoiceChip, StatementControls } from "./ChoiceChips";
import { attempt, statementFor, useChoices, useNoteStatements, usePaper } from "./choices";
import { ReportScreen } from "./ReportScreen";
import { ledgerOf, statementPaperwork } from "./statementPaperwork";

export function StatementScreen({ partyId }: { partyId: string }): ReactNode {
  const { t, language: appLanguage } = useTranslator();
  const [book, today, write, noteStatements] = [useBook(), useToday(), useWrite(), useNoteStatements()];
  const [choices, choose] = useChoices("statement", "sinceSettled");
  const [paper] = usePaper();
  const [picked, setPicked] = useState<Language>();

  const query = useRead(
    [partyId, picked, appLanguage],
    async (db) => {
      const ledger = await ledgerOf(db, book.id, partyId);
      return { ledger, translator: await translatorFor(picked ?? ledger.party.language ?? appLanguage) };
    },
    { keepPrevious: true },
  );
  const { data } = query;
  const outcome = useMemo(
    () =>
      data &&
      attempt(() => {
        const statement = statementFor(data.ledger, choices, book, today);
        const issue = { book, translator: data.translator, today, notes: choices.notes };
        return { statement, paperwork: statementPaperwork(statement, issue, paper) };
      }),
    [data, choices, book, today, paper],
  );

  const chooseLanguage = (language: Language): void => {
    setPicked(language);
    if (may(book.access, "update", "party"))
      void write((writer) => writer.update("party", book.id, partyId, { language }));
  };

  return (
    <ReportScreen
      title={t("statements.title")}
      query={query}
      paperwork={outcome?.made?.paperwork}
      refusal={outcome?.refusal}
      pdfLabel={t("statements.shareStatement")}
      onShared={(format) => format === "pdf" && noteStatements([outcome!.made!.statement])}
    >
      <StatementControls choices={choices} onChange={choose}>
        <ChoiceChip
          title={t("fields.language")}
          choices={LANGUAGE_CHOICES}
          value={data?.translator.language ?? appLanguage}
          onChange={chooseLanguage}
        />
      </StatementControls>
    </ReportScreen>
  );
}
