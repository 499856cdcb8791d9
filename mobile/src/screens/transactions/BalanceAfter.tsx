import { lineOf, sumOf, worthOf, type Transaction } from "@daybook/core";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RowGroup } from "../../components/Card";
import { useParty } from "../../components/form/PartyField";
import { Row } from "../../components/Row";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { balancePhrase } from "../../lib/balances";
import { seesLedgers } from "../../navigation/tabs";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";
import { peekDraft, type TransactionValues } from "./transaction-values";

const worthTo = (partyId: string, transaction: Transaction): number =>
  transaction.partyId === partyId ? worthOf(lineOf(transaction)) : 0;

/**
 * Where an edit will leave the balance of the line's party. Without it, marking a sale as paid in full after its
 * payments were recorded would count them twice unnoticed.
 */
export function BalanceAfter({ stored }: { stored: Transaction }): ReactNode {
  const translator = useTranslator();
  const [book, amounts, party] = [useBook(), useAmounts(), useParty(stored.partyId)];
  const draft = peekDraft(useWatch<TransactionValues>() as TransactionValues, amounts);
  if (!party || !draft || !seesLedgers(book)) return null;
  const [before, after] = [worthTo(party.id, stored), worthTo(party.id, { ...stored, ...draft })];
  if (before === after) return null;
  const balance = sumOf([party.balance, -before, after], (amount) => amount);
  return (
    <RowGroup>
      <Row
        highlighted
        title={translator.t("ledger.balanceAfter")}
        subtitle={party.name}
        value={balancePhrase(translator, book, balance)}
        valueTone={toneOf(balance)}
      />
    </RowGroup>
  );
}
