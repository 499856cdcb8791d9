import { activityStatement, localDay, magnitude, Refusal, statementPeriod, type Party } from "@daybook/core";
import { lastStatement, partyLedgers, type LastStatement } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { memoByValue } from "../../lib/memoByValue";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { usePaper } from "./choices";
import { sharePaperwork } from "./paperwork";
import { statementPaperwork } from "./statementPaperwork";
import { useJob } from "./useJob";

function LastStatementNotice({ last: { madeAt, closing, closingNow } }: { last: LastStatement }): ReactNode {
  const { t, day } = useTranslator();
  const { money } = useBook();
  const inWords = (balance: bigint): string =>
    balance < 0n ? t("statements.inTheirFavour", { amount: money(magnitude(balance)) }) : money(balance);
  const values = { day: day(localDay(new Date(madeAt))), amount: inWords(closing), now: inWords(closingNow) };
  if (closing === closingNow) return <Notice icon="document" text={t("statements.last", values)} />;
  return <Notice tone="accent" text={t("statements.lastChanged", values)} />;
}

/** The way to a party's statement, the whole ledger as CSV, and what the last statement said. */
export const PartyStatementActions = memoByValue(function PartyStatementActions({
  party,
}: {
  party: Pick<Party, "id">;
}): ReactNode {
  const translator = useTranslator();
  const [book, store, today, navigator] = [useBook(), useStore(), useToday(), useNavigator()];
  const [paper] = usePaper();
  const job = useJob<"csv">();
  const { data: last } = useRead([party.id], (db) => lastStatement(db, book.id, party.id));

  const exportLedger = (): unknown =>
    job.run("csv", async (progress) => {
      const [ledger] = await store.read((db) => partyLedgers(db, book.id, [party.id]));
      if (!ledger) throw new Refusal("recordMissing");
      const statement = activityStatement(
        ledger,
        statementPeriod("everything", ledger.lines, today, 1),
        today,
      );
      await sharePaperwork(
        statementPaperwork(statement, { book, translator, today, notes: true }, paper),
        "csv",
        progress,
      );
    });

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={translator.t("statements.shareStatement")}
          icon="document"
          variant="secondary"
          className="max-w-full grow"
          onPress={() => navigator.navigate("Statement", { partyId: party.id })}
        />
        <Button
          label={translator.t("statements.exportCsv")}
          variant="secondary"
          className="max-w-full grow"
          busy={job.running !== null}
          onPress={exportLedger}
        />
      </View>
      {last && <LastStatementNotice last={last} />}
    </View>
  );
});
