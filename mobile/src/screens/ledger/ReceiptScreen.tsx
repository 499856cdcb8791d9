import { receiptText } from "@daybook/documents";
import { findLine, standingOf } from "@daybook/store";
import type { ReactNode } from "react";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Screen } from "../../components/layout/Screen";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { Composer } from "./Composer";

/** A short receipt for the payment with this id, with the new balance. */
export function ReceiptScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslator();
  const [book, today] = [useBook(), useToday()];
  const query = useRead([id], async (db) => {
    const payment = await findLine(db, book.id, id);
    const statement = payment?.partyId ? await standingOf(db, book.id, payment.partyId, today) : null;
    return payment && statement && { payment, statement };
  });
  return (
    <RecordScreen query={query}>
      {({ payment, statement }) => (
        <Screen title={t("reminders.receipt")}>
          <Composer
            party={statement.party}
            write={(translator) => receiptText(statement, payment, book, translator)}
          />
        </Screen>
      )}
    </RecordScreen>
  );
}
