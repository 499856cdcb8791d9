import {
  addDays,
  categoryKindOf,
  counterpartRole,
  isDay,
  isForgiven,
  isInflow,
  isOwnersMoney,
  isReversal,
  may,
  transactionKind,
  type Subtotal,
  type Transaction,
  type TransactionFlag,
  type TransactionType,
} from "@daybook/core";
import { salesOn } from "@daybook/store";
import { use, useEffect, useRef, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Chip, ChipRow } from "../../components/Chip";
import { CategoryField } from "../../components/form/CategoryField";
import { DateField } from "../../components/form/DateField";
import type { FormControl } from "../../components/form/Form";
import { PartyField, useParty } from "../../components/form/PartyField";
import { AmountField, TextField } from "../../components/form/TextField";
import { FormFrameContext } from "../../components/form/useSubmit";
import { Notice } from "../../components/Notice";
import { optionsOf, Segmented } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useTranslator } from "../../state/translator";
import { BalanceAfter } from "./BalanceAfter";
import {
  flagsFor,
  isTrade,
  isWithSomeone,
  shortlistFor,
  usualCategoryId,
  type TransactionValues,
} from "./transaction-values";

const TYPES = {
  personal: ["expense", "income"],
  business: ["sale", "costOfSales", "expense", "income"],
} as const;
const DIRTY = { shouldDirty: true };

interface Props {
  form: FormControl<TransactionValues>;
  stored: Transaction | null;
  recent: Subtotal[];
}

function TypeControls({ form: { setValue, clearErrors } }: Pick<Props, "form">): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const { defaultValues } = useFormState<TransactionValues>();
  const [type, flag] = useWatch<TransactionValues, ["type", "flag"]>({ name: ["type", "flag"] });
  const { readOnly } = use(FormFrameContext);
  const types = [...new Set<TransactionType>([...TYPES[book.kind], defaultValues!.type!])];
  const flags = [...new Set<TransactionFlag>([...flagsFor(type, book), ...(flag ? [flag] : [])])];

  function changeType(next: TransactionType): void {
    if (next === type || readOnly) return;
    setValue("type", next, DIRTY);
    setValue("flag", flag && flagsFor(next, book).includes(flag) ? flag : null, DIRTY);
    setValue("categoryId", usualCategoryId(next, book), DIRTY);
    clearErrors("categoryId");
  }

  return (
    <View className="gap-1">
      <Segmented
        label={t("fields.type")}
        options={optionsOf(types, (value) => t(`types.${value}`))}
        value={type}
        onChange={changeType}
      />
      {flags.length > 0 && (
        <ChipRow>
          {flags.map((name) => (
            <Chip
              key={name}
              label={
                name === "return"
                  ? t("transactions.isReturn")
                  : t(`kinds.${transactionKind({ type, flag: name })}`)
              }
              selected={name === flag}
              onPress={() => readOnly || setValue("flag", name === flag ? null : name, DIRTY)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function CreditFields({ form: { setValue, getValues }, stored }: Omit<Props, "recent">): ReactNode {
  const { t } = useTranslator();
  const [book, { peek, toText }] = [useBook(), useAmounts()];
  const { defaultValues } = useFormState<TransactionValues>();
  const { type, flag, partyId, date, paidMinor } = useWatch<TransactionValues>() as TransactionValues;
  const role = counterpartRole({ type, flag });
  const isRefund = isReversal({ flag });
  const terms = useParty(partyId)?.termsDays ?? (role === "customer" ? book.termsDays : null);
  const dueByTerms = terms !== null && !isRefund && isDay(date) ? addDays(date, terms) : "";
  const isOnCredit = paidMinor.trim() !== "";
  // The terms fill the due date until the user sets one, and never replace one that was saved.
  const followsTerms = isOnCredit && (!stored || defaultValues!.paidMinor === "");
  const filledIn = useRef("");
  useEffect(() => {
    if (followsTerms && ["", filledIn.current].includes(getValues("dueDate")))
      setValue("dueDate", (filledIn.current = dueByTerms));
  }, [followsTerms, dueByTerms, defaultValues, getValues, setValue]);

  const inFull = t(isRefund ? "transactions.refundedInFull" : "transactions.paidInFull");
  const { readOnly } = use(FormFrameContext);
  const setPaid = (text: string): unknown =>
    readOnly || setValue("paidMinor", text, { ...DIRTY, shouldValidate: true });
  return (
    <>
      <PartyField label={t(isTrade(type) ? `roles.${role}` : "fields.party")} role={role} />
      {(book.kind === "business" || partyId || isOnCredit) && (
        <View className="gap-1">
          <AmountField
            name="paidMinor"
            label={t(isRefund ? "transactions.refunded" : "fields.paid")}
            placeholder={inFull}
            optional
          />
          <ChipRow>
            <Chip label={inFull} selected={!isOnCredit} onPress={() => setPaid("")} />
            <Chip
              label={t(isRefund ? "transactions.notRefunded" : "transactions.notPaid")}
              selected={peek(paidMinor) === 0}
              onPress={() => setPaid(toText(0))}
            />
          </ChipRow>
        </View>
      )}
      {isOnCredit && !isRefund && <DateField name="dueDate" label={t("fields.dueDate")} optional />}
    </>
  );
}

/** A daily total stands for the sales not entered one by one, so the form says what the day has already. */
function DayHolds({ date }: { date: string }): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const sales = useRead([date], (db) => salesOn(db, book, date), {
    enabled: may(book.access, "read", "transaction"),
  }).data;
  return sales !== undefined && <Notice text={t("transactions.dayHolds", { amount: book.money(sales) })} />;
}

export function TransactionFields({ form, stored, recent }: Props): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const [type, flag, date] = useWatch<TransactionValues, ["type", "flag", "date"]>({
    name: ["type", "flag", "date"],
  });
  const [isOwn, forgiven] = [isOwnersMoney({ flag }), isForgiven({ flag })];
  const role = counterpartRole({ type, flag });
  const effect = isOwn ? "noProfit" : isInflow({ type, flag }) ? "raisesProfit" : "lowersProfit";
  const category = !isOwn && (
    <CategoryField
      kind={categoryKindOf(type)}
      optional={isTrade(type)}
      shortlist={isTrade(type) ? undefined : shortlistFor(type, book, recent)}
    />
  );
  const credit = (
    <>
      {isWithSomeone({ flag }) && !forgiven && <CreditFields form={form} stored={stored} />}
      {stored && <BalanceAfter stored={stored} />}
    </>
  );
  return (
    <>
      {forgiven ? (
        <Text look="strong">{t(`kinds.${transactionKind({ type, flag })}`)}</Text>
      ) : (
        <TypeControls form={form} />
      )}
      <AmountField
        name="amountMinor"
        label={t("fields.amount")}
        hint={book.kind === "business" ? t(`transactions.${effect}`) : undefined}
        large
        autoFocus={!stored}
      />
      {forgiven && <PartyField label={t(`roles.${role}`)} role={role} required />}
      {flag === "dailyTotal" && <DayHolds date={date} />}
      {!isTrade(type) && category}
      {isTrade(type) && credit}
      {isTrade(type) && category}
      <DateField name="date" label={t("fields.date")} />
      <TextField name="note" label={t("fields.note")} />
      {!isTrade(type) && credit}
      <TextField name="reference" label={t("fields.reference")} autoCorrect={false} />
    </>
  );
}
