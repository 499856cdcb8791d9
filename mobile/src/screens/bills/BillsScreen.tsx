import { billState, dueReminders, may, type BillState } from "@daybook/core";
import { listBillPayments, listBills, listLoans } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { IconDisc } from "../../components/Icon";
import { Body, Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { PagedList } from "../../components/PagedList";
import { dotted, Row } from "../../components/Row";
import { Segmented } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { usePages, useRead } from "../../hooks/useRead";
import { nearDay } from "../../lib/dates";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { BillItem } from "./BillItem";
import { CurrentReminders, PermissionNotice } from "./ReminderParts";
import { useExpenseRemark } from "./useExpenseRemark";

function Payments(): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const remarkOn = useExpenseRemark();
  const payments = usePages([], (db, page) => listBillPayments(db, book.id, page));
  return (
    <PagedList
      query={payments}
      empty={<EmptyState icon="payment" title={t("bills.empty.paid")} />}
      renderRow={(payment) => (
        <Row
          leading={<IconDisc name="payment" tone="positive" />}
          title={payment.billName}
          subtitle={dotted(
            t("bills.paidOn", { day: nearDay(translator, payment.paidOn, today) }),
            remarkOn(payment),
          )}
          value={book.money(payment.amountMinor)}
          onPress={() => navigate("Bill", { id: payment.billId })}
        />
      )}
    />
  );
}

export function BillsScreen(): ReactNode {
  const { t, number } = useTranslator();
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const [chosen, setTab] = useState<"upcoming" | "overdue" | "paid">();
  const query = useRead([today], async (db) => {
    const bills = await listBills(db, book.id);
    return { bills, reminders: dueReminders(bills, await listLoans(db, book.id), today) };
  });
  const rowsOf = (state: BillState): ReactNode[] =>
    (query.data?.bills ?? [])
      .filter((bill) => billState(bill, today) === state)
      .map((bill) => <BillItem key={bill.id} bill={bill} />);
  const overdue = rowsOf("overdue").length;
  const tab = chosen ?? (overdue > 0 && rowsOf("upcoming").length === 0 ? "overdue" : "upcoming");
  const add: Action | false = may(book.access, "create", "bill") && {
    label: t("bills.add"),
    onPress: () => navigate("BillForm", {}),
  };

  return (
    <Screen title={t("bills.title")} scrolls={false} add={add}>
      <View className="px-4 pt-4">
        <Segmented
          label={t("fields.status")}
          value={tab}
          onChange={setTab}
          options={[
            { value: "upcoming", label: t("bills.upcoming") },
            { value: "overdue", label: dotted(t("figures.overdue"), overdue > 0 && number(overdue)) },
            { value: "paid", label: t("statuses.paid") },
          ]}
        />
      </View>
      {tab === "paid" ? (
        <Payments />
      ) : (
        <Body>
          <Loaded query={query}>
            {({ reminders }) => (
              <>
                <PermissionNotice hasReminders={reminders.length > 0 && !book.sample} />
                <RowGroup>{rowsOf(tab)}</RowGroup>
                {rowsOf(tab).length === 0 && (
                  <EmptyState
                    icon="bill"
                    title={t(`bills.empty.${tab}`)}
                    hint={tab === "upcoming" ? t("bills.emptyHint") : undefined}
                  />
                )}
                {tab === "upcoming" && <CurrentReminders reminders={reminders} />}
                {tab === "upcoming" && <RowGroup title={t("bills.paused")}>{rowsOf("paused")}</RowGroup>}
                <View className="h-14" />
              </>
            )}
          </Loaded>
        </Body>
      )}
    </Screen>
  );
}
