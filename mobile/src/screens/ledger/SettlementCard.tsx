import { faceValueOf, may, paymentStatus, worthOf } from "@daybook/core";
import { lineDetail, type LineDetail } from "@daybook/store";
import { createContext, useContext, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { lineTitle } from "../../lib/balances";
import { seesLedgers } from "../../navigation/tabs";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { useOpenLine } from "./LedgerItem";

export const MOST_LINES_LISTED = 8;

const DetailContext = createContext<LineDetail | null | undefined>(undefined);

/** Undefined until it has been read, and on a form that has no stored line. */
export const useSettlement = (): LineDetail | null | undefined => useContext(DetailContext);

/** Goes around a form's screen, so that the line of its `SettlementCard` is read while the form is drawn. */
export function WithSettlement({
  lineId,
  children,
}: {
  lineId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const book = useBook();
  const { data } = useRead([lineId], (db) => lineDetail(db, book.id, lineId!), {
    enabled: lineId !== undefined && seesLedgers(book),
  });
  return <DetailContext value={data}>{children}</DetailContext>;
}

/** What is still open of a line, and what it settled or what settled it. Nothing for one paid on the spot. */
export function SettlementCard(): ReactNode {
  const translator = useTranslator();
  const { t, day } = translator;
  const [book, { push }, openLine] = [useBook(), useNavigator(), useOpenLine()];
  const detail = useSettlement();
  if (!detail || worthOf(detail.line) === 0) return null;
  const { line, counterparts } = detail;
  const isTransaction = line.source === "transaction";
  const hidden = counterparts.length - MOST_LINES_LISTED;

  return (
    <RowGroup title={t("ledger.settlement")}>
      {counterparts.slice(0, MOST_LINES_LISTED).map(({ line: other, amount }) => (
        <Row
          key={other.id}
          title={lineTitle(translator, other)}
          subtitle={day(other.date)}
          value={book.money(amount)}
          onPress={() => openLine(other)}
        />
      ))}
      {hidden > 0 && <Row tone="muted" title={t("ledger.andMore", { count: hidden })} />}
      <Row
        title={t(line.open !== 0 && !line.agesFrom ? "parties.states.advance" : "ledger.stillOpen")}
        value={book.money(Math.abs(line.open))}
        caption={isTransaction ? t(`statuses.${paymentStatus(faceValueOf(line), line.open)}`) : undefined}
      />
      {line.agesFrom && may(book.access, "create", "ledgerEntry") && (
        <View className="p-3">
          <Button
            label={t("ledger.recordPayment")}
            icon="payment"
            variant="positive"
            onPress={() =>
              push("Entry", { kind: "payment", partyId: line.partyId ?? undefined, settlesId: line.id })
            }
          />
        </View>
      )}
    </RowGroup>
  );
}
