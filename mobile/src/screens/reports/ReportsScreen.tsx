import { earlierOf, monthOf, SECTION_TYPES, shiftPeriod } from "@daybook/core";
import { monthlyTrend, profitFor, topCustomers } from "@daybook/store";
import { lazy, Suspense, useState, type ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { TabScreen } from "../../components/layout/TabScreen";
import { Loaded, Spinner } from "../../components/Loaded";
import { PeriodPicker, type ChosenPeriod } from "../../components/PeriodPicker";
import { Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { ProfitActions } from "../statements/ProfitActions";
import { useRowsBehind } from "../transactions/useRowsBehind";
import { ProfitTable } from "./ProfitTable";

const Charts = lazy(() => import("./Charts"));

export function ReportsScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, today] = [useBook(), useToday()];
  const [chosen, setChosen] = useState<ChosenPeriod>({ unit: "month", period: monthOf(today) });
  const { unit, period } = chosen;
  const open = useRowsBehind(period);
  const profits = useRead([chosen], async (db) => ({
    now: await profitFor(db, book, period),
    before: await profitFor(db, book, shiftPeriod(period, unit, -1)),
  }));
  // These lie further down and take longer, so they follow the figures at the top.
  const further = useRead(
    [period, today],
    async (db) => ({
      trend: await monthlyTrend(db, book, earlierOf(period.to, today)),
      customers: book.kind === "business" ? await topCustomers(db, book.id, period) : [],
    }),
    { enabled: profits.data !== undefined },
  );

  return (
    <TabScreen>
      <PeriodPicker value={chosen} onChange={setChosen} />
      <Loaded query={profits}>
        {({ now, before }) => (
          <>
            <ProfitTable now={now} before={before} period={period} />
            {book.kind === "business" && <ProfitActions period={period} />}
            <Loaded query={further}>
              {({ trend, customers }) => (
                <Suspense fallback={<Spinner />}>
                  <Charts now={now} before={before} period={period} trend={trend} />
                  <RowGroup title={t("reports.topCustomers")}>
                    {customers.map(({ partyId, name, amount }) => (
                      <Row
                        key={partyId}
                        title={name}
                        value={book.money(amount)}
                        onPress={() => open({ partyId, types: SECTION_TYPES.revenue })}
                      />
                    ))}
                  </RowGroup>
                </Suspense>
              )}
            </Loaded>
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}
