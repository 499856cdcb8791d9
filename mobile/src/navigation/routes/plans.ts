import { may, type Day, type Entity, type Loan } from "@daybook/core";
import type { OpenBook } from "../../hooks/useBook";
import { BillFormScreen, BillPaymentScreen } from "../../screens/bills/BillForms";
import { BillScreen } from "../../screens/bills/BillScreen";
import { BillsScreen } from "../../screens/bills/BillsScreen";
import { BudgetScreen, GoalScreen } from "../../screens/budgets/BudgetForms";
import { BudgetsScreen } from "../../screens/budgets/BudgetsScreen";
import { LoanFormScreen, RepaymentScreen, type LoanFormParams } from "../../screens/loans/LoanForms";
import { LoanScreen } from "../../screens/loans/LoanScreen";
import { LoansScreen } from "../../screens/loans/LoansScreen";
import { PinScreen } from "../../screens/lock/PinScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import type { Routes } from "../route";

export type PlanParams = {
  Bills: undefined;
  Bill: { id: string };
  BillForm: { id?: string };
  BillPayment: { billId: string; dueDate: Day };
  Loans: { direction?: Loan["direction"] } | undefined;
  Loan: { id: string };
  LoanForm: LoanFormParams;
  Repayment: { loanId: string; id?: string };
  Budgets: undefined;
  Budget: { id?: string };
  Goal: { id?: string };
  Settings: undefined;
  Pin: { purpose: "set" | "remove" };
};

const reads = (entity: Entity) => (book: OpenBook) => may(book.access, "read", entity);
const writes = (entity: Entity) => (book: OpenBook) => may(book.access, "update", entity);

export const planRoutes: Routes<PlanParams> = {
  Bills: {
    screen: BillsScreen,
    path: "bills",
    allowed: reads("bill"),
    hub: { group: "tracking", label: "bills.title", icon: "bill" },
  },
  Bill: { screen: BillScreen, path: "bills/:id", allowed: reads("bill") },
  BillForm: { screen: BillFormScreen, path: "bill", isForm: true, allowed: writes("bill") },
  BillPayment: {
    screen: BillPaymentScreen,
    path: "bills/:billId/pay/:dueDate",
    isForm: true,
    allowed: writes("billPayment"),
  },
  Loans: {
    screen: LoansScreen,
    path: "loans",
    allowed: reads("loan"),
    hub: { group: "tracking", label: "loans.title", icon: "loan" },
  },
  Loan: { screen: LoanScreen, path: "loans/:id", allowed: reads("loan") },
  LoanForm: { screen: LoanFormScreen, path: "loan", isForm: true, allowed: writes("loan") },
  Repayment: {
    screen: RepaymentScreen,
    path: "loans/:loanId/repayment",
    isForm: true,
    allowed: writes("repayment"),
  },
  Budgets: {
    screen: BudgetsScreen,
    path: "budgets",
    allowed: reads("budget"),
    hub: { group: "tracking", label: "budgets.screen", icon: "budget" },
  },
  Budget: { screen: BudgetScreen, path: "budget", isForm: true, allowed: writes("budget") },
  Goal: { screen: GoalScreen, path: "goal", isForm: true, allowed: writes("goal") },
  Settings: {
    screen: SettingsScreen,
    path: "settings",
    hub: { group: "app", label: "settings.title", icon: "settings" },
  },
  Pin: { screen: PinScreen, path: "settings/pin", isForm: true },
};
