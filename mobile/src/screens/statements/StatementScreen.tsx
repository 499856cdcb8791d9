import { may, type Language, type PartyLedger, type PartyStatement } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { partyStatement, type Db } from "@daybook/store";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { LANGUAGE_CHOICES } from "../../components/form/locale-choices";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useWrite } from "../../hooks/useWrite";
import { useToday } from "../../state/today";
import { translatorFor, useTranslator } from "../../state/translator";
import { ChoiceChip, StatementControls } from "./ChoiceChips";
import { attempt, checkChoices, statementFor, useChoices, useNoteStatements, usePaper } from "./choices";
import type { Paperwork } from "./paperwork";
import { ReportScreen } from "./ReportScreen";
import { statementPaperwork } from "./statementPaperwork";
import { usePreviewLimit } from "./usePreviewLimit";

interface Answer {
  /** The choices that it answers, so that it is never shown under others. */
  asked: string;
  statement: PartyStatement;
  translator: Translator;
}

export function StatementScreen({ partyId }: { partyId: string }): ReactNode {
  const { t, language: appLanguage } = useTranslator();
  const [book, store, today] = [useBook(), useStore(), useToday()];
  const [write, noteStatements] = [useWrite(), useNoteStatements()];
  const [choices, choose] = useChoices("statement", "sinceSettled");
  const [paper] = usePaper();
  const [picked, setPicked] = useState<Language>();

  const { notes, ...chosen } = choices;
  const asked = JSON.stringify([chosen, book.yearStartMonth, today]);
  const [limit, raiseLimit] = usePreviewLimit(asked);
  const { refusal } = attempt(() => checkChoices(choices));

  async function read(db: Db, rows?: number): Promise<Answer> {
    const statementOf = (ledger: PartyLedger): PartyStatement => statementFor(ledger, choices, book, today);
    const statement = await partyStatement(db, book.id, partyId, statementOf, rows);
    return {
      asked,
      statement,
      translator: await translatorFor(picked ?? statement.party.language ?? appLanguage),
    };
  }
  const query = useRead([partyId, asked, limit, picked, appLanguage], (db) => read(db, limit), {
    keepPrevious: true,
    enabled: !refusal,
  });
  const shown = query.data?.asked === asked ? query.data : undefined;
  const paperworkOf = useCallback(
    ({ statement, translator }: Answer) =>
      statementPaperwork(statement, { book, translator, today, notes }, paper),
    [book, today, notes, paper],
  );
  const paperwork = useMemo(() => shown && paperworkOf(shown), [shown, paperworkOf]);

  async function whole(): Promise<Paperwork> {
    const answer = await store.read(read);
    return {
      ...paperworkOf(answer),
      onShared: (format) => format === "pdf" && noteStatements([answer.statement]),
    };
  }

  const chooseLanguage = (language: Language): void => {
    setPicked(language);
    if (may(book.access, "update", "party"))
      void write((writer) => writer.update("party", book.id, partyId, { language }));
  };

  return (
    <ReportScreen
      title={t("statements.title")}
      query={{ ...query, data: shown }}
      paperwork={paperwork}
      whole={whole}
      onMore={shown && "isCut" in shown.statement ? () => query.isCurrent && raiseLimit() : undefined}
      refusal={refusal}
      pdfLabel={t("statements.shareStatement")}
    >
      <StatementControls choices={choices} onChange={choose}>
        <ChoiceChip
          title={t("fields.language")}
          choices={LANGUAGE_CHOICES}
          value={query.data?.translator.language ?? appLanguage}
          onChange={chooseLanguage}
        />
      </StatementControls>
    </ReportScreen>
  );
}
