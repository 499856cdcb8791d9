import {
  addDays,
  isReversal,
  may,
  newId,
  parseRecord,
  type Subtotal,
  type Transaction,
  type TransactionFlag,
  type TransactionType,
} from "@daybook/core";
import { editTransaction, findRecord, listSubtotals, saveTransaction } from "@daybook/store";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { useFormOf } from "../../components/form/Form";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Notice } from "../../components/Notice";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { showToast } from "../../state/overlays";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { ClosedNotice } from "../ledger/ClosedNotice";
import { checkDueDate } from "../ledger/due-date";
import { useCreditCheck } from "../ledger/useCreditCheck";
import { SettlementCard, WithSettlement } from "../ledger/SettlementCard";
import { draftOf, usualCategoryId, valuesOf, type TransactionValues } from "./transaction-values";
import { TransactionActions } from "./TransactionActions";
import { TransactionFields } from "./TransactionFields";

export interface TransactionParams {
  /** The transaction to edit, or one to start a new one from. */
  id?: string;
  copyOf?: string;
  type?: TransactionType;
  flag?: TransactionFlag;
  /** Starts it on credit with this party. */
  partyId?: string;
}

const RECENT_DAYS = 60;

interface FormProps {
  params: TransactionParams;
  source: Transaction | null;
  recent: Subtotal[];
}

function TransactionForm({ params, source, recent }: FormProps): ReactNode {
  const { t } = useTranslator();
  const [book, store, today, amounts, isWithinCredit] = [
    useBook(),
    useStore(),
    useToday(),
    useAmounts(),
    useCreditCheck(),
  ];
  const stored = params.id ? source : null;
  const mayEdit = may(book.access, stored ? "update" : "create", "transaction");

  const blank = (type: TransactionType, flag: TransactionFlag | null, date: string): TransactionValues => ({
    type,
    flag,
    date,
    categoryId: usualCategoryId(type, book),
    partyId: params.partyId ?? null,
    amountMinor: "",
    paidMinor: params.partyId ? amounts.toText(0) : "",
    dueDate: "",
    reference: "",
    note: "",
  });
  const first = source
    ? { ...valuesOf(source, amounts), ...(!stored && { date: today, dueDate: "", reference: "" }) }
    : blank(params.type ?? (book.kind === "business" ? "sale" : "expense"), params.flag ?? null, today);
  const form = useFormOf(first, Boolean(stored));

  async function save(values: TransactionValues): Promise<AfterSave> {
    const transaction = parseRecord("transaction", {
      id: newId(),
      bookId: book.id,
      ...stored,
      ...draftOf(values, amounts),
    });
    if (!isReversal(transaction)) checkDueDate(transaction, stored);
    if (!(await isWithinCredit(transaction, stored))) return "stay";
    await store.write((writer) => (stored ? editTransaction : saveTransaction)(writer, transaction));
  }
  async function saveAndAdd(values: TransactionValues): Promise<AfterSave> {
    if ((await save(values)) === "stay") return "stay";
    showToast({ message: t("common.saved") });
    form.reset(blank(values.type, values.flag, values.date), { keepFieldsRef: true });
    form.setFocus("amountMinor");
    return "stay";
  }

  return (
    <FormScreen
      title={t(stored ? "transactions.edit" : "transactions.add")}
      form={form}
      onSave={mayEdit ? save : undefined}
      more={({ submit, leave }) =>
        stored ? (
          <TransactionActions transaction={stored} onGone={leave} />
        ) : (
          mayEdit && (
            <Button
              label={t("transactions.saveAndAdd")}
              variant="secondary"
              onPress={() => submit(saveAndAdd)}
            />
          )
        )
      }
    >
      {!mayEdit && <Notice icon="lock" text={t("errors.notAllowed")} />}
      {stored && <ClosedNotice date={stored.date} />}
      <SettlementCard />
      <TransactionFields form={form} stored={stored} recent={recent} />
    </FormScreen>
  );
}

function TransactionLoader({ params }: { params: TransactionParams }): ReactNode {
  const [book, today] = [useBook(), useToday()];
  const sourceId = params.id ?? params.copyOf;
  const query = useRead([sourceId], async (db) => {
    const source = sourceId ? await findRecord(db, "transaction", book.id, sourceId) : null;
    return sourceId && !source
      ? null
      : { source, recent: await listSubtotals(db, book, { from: addDays(today, -RECENT_DAYS) }) };
  });
  return (
    <RecordScreen query={query} holds>
      {(loaded) => <TransactionForm params={params} {...loaded} />}
    </RecordScreen>
  );
}

export function TransactionScreen(params: TransactionParams): ReactNode {
  return (
    <WithSettlement lineId={params.id}>
      <TransactionLoader params={params} />
    </WithSettlement>
  );
}
