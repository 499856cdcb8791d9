import type { Day } from "../dates/days";
import { shareOf, sumOf } from "../money/amounts";
import type { Loan, Repayment } from "../records/entities";

export interface LoanStanding extends Loan {
  repaid: bigint;
  remaining: bigint;
  /** What two offline devices together recorded beyond the principal. */
  overpaid: bigint;
  repaidShare: number;
  status: "open" | "closed";
}

export function loanStanding(loan: Loan, repayments: readonly Repayment[]): LoanStanding {
  const repaid = sumOf(repayments, ({ amountMinor }) => amountMinor);
  const left = BigInt(loan.principalMinor) - repaid;
  return {
    ...loan,
    repaid,
    remaining: left > 0n ? left : 0n,
    overpaid: left < 0n ? -left : 0n,
    repaidShare: shareOf(repaid, loan.principalMinor)!,
    status: left > 0n ? "open" : "closed",
  };
}

export const isLoanOverdue = ({ status, dueDate }: LoanStanding, today: Day): boolean =>
  status === "open" && dueDate !== null && dueDate < today;

/** The most that a repayment may be. One that is being edited may always keep its amount. */
export const largestRepayment = (loan: LoanStanding, edited?: Repayment | null): bigint =>
  loan.remaining + BigInt(edited?.amountMinor ?? 0);

export const totalRemaining = (loans: readonly LoanStanding[]): bigint =>
  sumOf(loans, ({ remaining }) => remaining);
