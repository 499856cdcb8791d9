import { billState, type BillStanding } from "@daybook/core";
import type { ReactNode } from "react";
import { Badge } from "../../components/Chip";
import { IconDisc } from "../../components/Icon";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { nearDay } from "../../lib/dates";
import { memoByValue } from "../../lib/memoByValue";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

export const BillItem = memoByValue(function BillItem({ bill }: { bill: BillStanding }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const isOverdue = billState(bill, today) === "overdue";
  return (
    <Row
      leading={<IconDisc name="bill" tone={isOverdue ? "negative" : "plain"} />}
      title={bill.name}
      badge={isOverdue && <Badge label={t("figures.overdue")} tone="negative" />}
      subtitle={dotted(
        bill.active && bill.nextDue && t("parties.dueOn", { day: nearDay(translator, bill.nextDue, today) }),
        bill.repeat !== "none" && t(`bills.repeats.${bill.repeat}`),
      )}
      value={book.money(bill.amountMinor)}
      onPress={() => navigate("Bill", { id: bill.id })}
    />
  );
});
