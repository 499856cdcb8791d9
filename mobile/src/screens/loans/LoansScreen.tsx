import { isLoanOverdue, may, totalRemaining, type Loan, type LoanStanding } from "@daybook/core";
import { listLoans } from "@daybook/store";
import type { ReactNode } from "react";
import { Card, RowGroup } from "../../components/Card";
import { Badge } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { Figure } from "../../components/Figure";
import { IconDisc } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { Row } from "../../components/Row";
import { optionsOf, Segmented } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { nearDay } from "../../lib/dates";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";

export const DIRECTIONS = ["lent", "borrowed"] as const;

function LoanItem({ loan }: { loan: LoanStanding }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const isOpen = loan.status === "open";
  const due = isOpen && loan.dueDate && t("parties.dueOn", { day: nearDay(translator, loan.dueDate, today) });
  const overpaid = loan.overpaid > 0n && t("loans.overpaid", { amount: book.money(loan.overpaid) });
  return (
    <Row
      leading={<IconDisc name={isOpen ? "loan" : "payment"} />}
      title={loan.counterparty}
      badge={isLoanOverdue(loan, today) && <Badge label={t("figures.overdue")} tone="negative" />}
      subtitle={due || overpaid || nearDay(translator, loan.startDate, today)}
      value={book.money(isOpen ? loan.remaining : loan.principalMinor)}
      valueTone={isOpen ? "plain" : "muted"}
      caption={t(isOpen ? "loans.remaining" : "loans.repaid")}
      onPress={() => navigate("Loan", { id: loan.id })}
    />
  );
}

export function LoansScreen({ direction: opened }: { direction?: Loan["direction"] }): ReactNode {
  const { t } = useTranslator();
  const [book, { navigate, setParams }] = [useBook(), useNavigator()];
  const direction = opened === "borrowed" ? opened : "lent";
  const query = useRead([], (db) => listLoans(db, book.id));
  const loans = query.data?.filter((loan) => loan.direction === direction) ?? [];
  const rowsOf = (status: LoanStanding["status"]): ReactNode =>
    loans.filter((loan) => loan.status === status).map((loan) => <LoanItem key={loan.id} loan={loan} />);
  const add = { label: t("loans.add"), onPress: () => navigate("LoanForm", { direction }) };
  return (
    <Screen title={t("loans.title")} add={may(book.access, "create", "loan") && add}>
      <Segmented
        label={t("fields.type")}
        options={optionsOf(DIRECTIONS, (value) => t(`loans.${value}`))}
        value={direction}
        onChange={(next) => setParams({ direction: next })}
      />
      <Loaded query={query}>
        {() =>
          loans.length === 0 ? (
            <EmptyState icon="loan" title={t("loans.empty")} hint={t("loans.emptyHint")} />
          ) : (
            <>
              <Card>
                <Figure label={t("loans.remaining")} value={book.money(totalRemaining(loans))} size="hero" />
              </Card>
              <RowGroup>{rowsOf("open")}</RowGroup>
              <RowGroup title={t("loans.closed")}>{rowsOf("closed")}</RowGroup>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
