import { isLoanOverdue, may } from "@daybook/core";
import { findLoan, type LoanWithRepayments } from "@daybook/store";
import type { ReactNode } from "react";
import { Button, IconButton } from "../../components/Button";
import { Card, Columns } from "../../components/Card";
import { Figure, ProgressBar } from "../../components/Figure";
import { HistoryGroup } from "../../components/HistoryGroup";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { ShareReminder } from "../bills/ReminderParts";

function LoanDetails({ loan }: { loan: LoanWithRepayments }): ReactNode {
  const { t, day } = useTranslator();
  const [{ access, money }, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const { id, direction, counterparty: name, dueDate } = loan;
  const mayEdit = may(access, "update", "loan");
  const edit = (
    <IconButton label={t("loans.edit")} icon="edit" onPress={() => navigate("LoanForm", { id })} />
  );
  const message = [
    t(`loans.message.${direction}`, { name, amount: money(loan.remaining) }),
    ...(dueDate ? [t("loans.message.due", { day: day(dueDate) })] : []),
  ].join(" ");
  return (
    <Screen title={name} actions={mayEdit && edit}>
      <Card>
        <Figure
          label={t("loans.remaining")}
          value={money(loan.remaining)}
          size="hero"
          caption={dotted(t(`loans.${direction}`), loan.status === "closed" && t("loans.closed"))}
        />
        <ProgressBar label={t("loans.repaid")} fraction={loan.repaidShare} tone="positive" />
        <Columns>
          <Figure label={t("loans.principal")} value={money(loan.principalMinor)} size="strong" />
          <Figure label={t("loans.repaid")} value={money(loan.repaid)} size="strong" />
        </Columns>
        <Columns>
          <Figure label={t("fields.date")} value={day(loan.startDate)} size="strong" />
          <Figure
            label={t("fields.dueDate")}
            value={dueDate ? day(dueDate) : t("common.none")}
            size="strong"
            caption={isLoanOverdue(loan, today) ? t("figures.overdue") : undefined}
            captionTone="negative"
          />
        </Columns>
      </Card>
      {loan.overpaid > 0n && (
        <Notice tone="accent" text={t("loans.overpaid", { amount: money(loan.overpaid) })} />
      )}
      {loan.status === "open" && (
        <>
          {mayEdit && (
            <Button label={t("loans.addRepayment")} onPress={() => navigate("Repayment", { loanId: id })} />
          )}
          <ShareReminder message={message} />
        </>
      )}
      <HistoryGroup
        title={t("loans.repayments")}
        items={loan.repayments}
        renderRow={(repayment) => (
          <Row
            key={repayment.id}
            title={day(repayment.date)}
            value={money(repayment.amountMinor)}
            onPress={mayEdit ? () => navigate("Repayment", { loanId: id, id: repayment.id }) : undefined}
          />
        )}
      />
    </Screen>
  );
}

export function LoanScreen({ id }: { id: string }): ReactNode {
  const book = useBook();
  const query = useRead([id], (db) => findLoan(db, book.id, id));
  return <RecordScreen query={query}>{(loan) => <LoanDetails loan={loan} />}</RecordScreen>;
}
