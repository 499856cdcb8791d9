import { may, type Language, type PartyLedger, type PartyStatement } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { partyStatement, type Db } from "@daybook/store";
import { useCallback, useMemo, useRef, useState, type ReactNode } from "react";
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

  const { span, kind, from, to, notes } = choices;
  const [limit, raiseLimit] = usePreviewLimit([span, kind, from, to]);
  const { refusal } = attempt(() => checkChoices(choices));

  async function read(db: Db, rows?: number): Promise<Answer> {
    const statementOf = (ledger: PartyLedger): PartyStatement => statementFor(ledger, choices, book, today);
    const statement = await partyStatement(db, book.id, partyId, statementOf, rows);
    return { statement, translator: await translatorFor(picked ?? statement.party.language ?? appLanguage) };
  }
  const query = useRead(
    [partyId, span, kind, from, to, limit, picked, appLanguage, today],
    (db) => read(db, limit),
    { keepPrevious: true, enabled: !refusal },
  );
  const { data } = query;
  const paperworkOf = useCallback(
    ({ statement, translator }: Answer) =>
      statementPaperwork(statement, { book, translator, today, notes }, paper),
    [book, today, notes, paper],
  );
  const paperwork = useMemo(() => data && paperworkOf(data), [data, paperworkOf]);

  const sent = useRef<PartyStatement>(null);
  async function whole(): Promise<Paperwork> {
    const answer = await store.read(read);
    sent.current = answer.statement;
    return paperworkOf(answer);
  }

  const chooseLanguage = (language: Language): void => {
    setPicked(language);
    if (may(book.access, "update", "party"))
      void write((writer) => writer.update("party", book.id, partyId, { language }));
  };

  return (
    <ReportScreen
      title={t("statements.title")}
      query={query}
      paperwork={refusal ? undefined : paperwork}
      whole={whole}
      onMore={data && "isCut" in data.statement ? () => query.isCurrent && raiseLimit() : undefined}
      refusal={refusal}
      pdfLabel={t("statements.shareStatement")}
      onShared={(format) => format === "pdf" && noteStatements([sent.current!])}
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
