import {
  entryKind,
  magnitude,
  may,
  MAX_AMOUNT_MINOR,
  newId,
  parseRecord,
  PAYMENT_METHODS,
  type LedgerEntry,
  type OpenRow,
  type PaymentMethod,
} from "@daybook/core";
import {
  findLine,
  findParty,
  findRecord,
  listOpen,
  listOpenWithout,
  saveEntry,
  type LineRow,
  type PartyAccount,
} from "@daybook/store";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { RowGroup } from "../../components/Card";
import { SegmentedField, SelectField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { FormScreen, type AfterSave } from "../../components/form/FormScreen";
import { PartyField } from "../../components/form/PartyField";
import { AmountField, TextField } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { optionsOf } from "../../components/Segmented";
import { useAmounts } from "../../hooks/useAmounts";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useWrite } from "../../hooks/useWrite";
import { rootNavigation, useNavigator } from "../../navigation/useNavigator";
import { showToast } from "../../state/overlays";
import { useRemembered } from "../../state/settings";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { PartyItem } from "../parties/PartyItem";
import { ClosedNotice } from "./ClosedNotice";
import { checkDueDate } from "./due-date";
import { SettlementCard, useSettlement, WithSettlement } from "./SettlementCard";
import { SettlingFields } from "./SettlingFields";
import { useCreditCheck } from "./useCreditCheck";

export interface EntryParams extends Partial<Pick<LedgerEntry, "id" | "kind" | "direction" | "partyId">> {
  /** The line that a new payment is for. If it has no party, the form asks who it was. */
  settlesId?: string;
}

interface Loaded {
  stored: LedgerEntry | null;
  party: PartyAccount | null;
  named: LineRow | null;
}

/** The open lines of the party, without the entry being edited, and with a named line that has no party yet. */
function useOpenLines(partyId: string | null, { stored, named }: Loaded): OpenRow[] | undefined {
  const [book, today] = [useBook(), useToday()];
  // Both take a pass over the ledger, and what the entry has settled comes first.
  const enabled = useSettlement() !== undefined || !stored;
  return useRead(
    [partyId],
    async (db) => {
      const party = partyId ? await findParty(db, book.id, partyId) : null;
      const own = party
        ? await (stored
            ? listOpenWithout(db, book.id, party.id, stored, today)
            : listOpen(db, book.id, party.id, today))
        : [];
      return named?.partyId === null
        ? [...own, { line: named, open: named.open, due: named.agesFrom, daysLate: 0 }]
        : own;
    },
    { enabled },
  ).data;
}

function EntrySettles({ loaded, tellsOfExcess }: { loaded: Loaded; tellsOfExcess: boolean }): ReactNode {
  const [direction, partyId] = useWatch({ name: ["direction", "partyId"] });
  const open = useOpenLines(partyId, loaded);
  const previews = Object.keys(useFormState().dirtyFields).length > 0 || !loaded.stored;
  return open && <SettlingFields {...{ open, direction, previews, tellsOfExcess }} />;
}

function EntryForm({ params, ...loaded }: Loaded & { params: EntryParams }): ReactNode {
  const { stored, party, named } = loaded;
  const { t } = useTranslator();
  const [book, store, write, amounts, today, { push }] = [
    useBook(),
    useStore(),
    useWrite(),
    useAmounts(),
    useToday(),
    useNavigator(),
  ];
  const isWithinCredit = useCreditCheck();
  const [lastMethod, rememberMethod] = useRemembered<PaymentMethod>("paymentMethod", "cash");
  const kind = stored?.kind ?? params.kind ?? "plain";
  const isMoney = kind === "payment" || kind === "refund";
  const owed = named ? BigInt(named.open) : (party?.balance ?? 0n);
  // An advance is refunded, not paid, so a payment beside one runs the usual way and starts empty.
  const isPreset = isMoney && owed !== 0n && (kind === "refund" || Boolean(named ?? party?.oldestDue));
  const receives = isPreset ? owed > 0n : party?.role !== "supplier";
  const first = {
    direction: stored?.direction ?? params.direction ?? (receives ? "got" : "gave"),
    partyId: party?.id ?? null,
    amountMinor: amounts.toText(
      stored?.amountMinor ?? (isPreset && magnitude(owed) <= MAX_AMOUNT_MINOR ? magnitude(owed) : null),
    ),
    settlesId: stored?.settlesId ?? named?.id ?? null,
    date: stored?.date ?? today,
    dueDate: stored?.dueDate ?? "",
    method: stored ? stored.method : isMoney ? lastMethod : null,
    reference: stored?.reference ?? "",
    note: stored?.note ?? "",
  };
  const form = useFormOf(first, Boolean(stored));
  const direction = useWatch({ control: form.control, name: "direction" });
  const mayEdit = may(book.access, stored ? "update" : "create", "ledgerEntry");
  const mayChangeParty = Boolean(stored) && mayEdit && kind !== "opening";

  async function save(values: typeof first): Promise<AfterSave> {
    const fields = {
      ...values,
      amountMinor: amounts.read(values.amountMinor),
      dueDate: values.dueDate || null,
    };
    const entry = parseRecord("ledgerEntry", { id: newId(), bookId: book.id, kind, ...stored, ...fields });
    if (!isMoney) checkDueDate(entry, stored);
    if (kind === "plain" && !(await isWithinCredit(entry, stored))) return "stay";
    await store.write((writer) => saveEntry(writer, entry));
    if (stored || kind !== "payment") return;
    if (entry.method) rememberMethod(entry.method);
    const action = {
      label: t("reminders.shareReceipt"),
      run: () => rootNavigation.navigate("Receipt", { id: entry.id }),
    };
    showToast({ message: t("ledger.paymentRecorded"), action });
  }
  const remove = (): Promise<boolean> =>
    write((writer) => writer.remove("ledgerEntry", book.id, [stored!.id]), t("ledger.entryDeleted"));

  const directions = [
    { value: "got", label: t(isMoney ? "ledger.receive" : "kinds.got") },
    { value: "gave", label: t(isMoney ? "ledger.pay" : "kinds.gave") },
  ];
  const title = stored
    ? t("ledger.editEntry")
    : kind === "payment"
      ? t("ledger.recordPayment")
      : t(`kinds.${entryKind({ kind, direction })}`);
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={mayEdit ? save : undefined}
      more={({ leave }) =>
        stored && (
          <RowGroup>
            {kind === "payment" && (
              <Row
                icon="share"
                title={t("reminders.shareReceipt")}
                onPress={() => push("Receipt", { id: stored.id })}
              />
            )}
            {may(book.access, "delete", "ledgerEntry") && (
              <Row
                icon="delete"
                tone="negative"
                title={t("common.delete")}
                onPress={async () => (await remove()) && leave()}
              />
            )}
          </RowGroup>
        )
      }
    >
      {!mayEdit && <Notice icon="lock" text={t("errors.notAllowed")} />}
      {stored && <ClosedNotice date={stored.date} />}
      {party && !mayChangeParty ? (
        <RowGroup>
          <PartyItem party={party} />
        </RowGroup>
      ) : (
        <PartyField
          label={t(stored ? "fields.party" : "ledger.whoWasIt")}
          role={receives ? "customer" : "supplier"}
          required
        />
      )}
      <SegmentedField name="direction" label={t("fields.type")} unlabelled options={directions} />
      <AmountField
        name="amountMinor"
        label={t("fields.amount")}
        hint={t(kind === "plain" ? "ledger.plainHint" : "transactions.noProfit")}
        large
        autoFocus={!stored && Boolean(party)}
      />
      <SettlementCard />
      <EntrySettles loaded={loaded} tellsOfExcess={kind === "payment"} />
      <DateField name="date" label={t("fields.date")} />
      {isMoney ? (
        <SelectField
          name="method"
          label={t("fields.method")}
          choices={optionsOf(PAYMENT_METHODS, (method) => t(`methods.${method}`))}
        />
      ) : (
        <DateField name="dueDate" label={t("fields.dueDate")} optional />
      )}
      <TextField name="reference" label={t("fields.reference")} autoCorrect={false} />
      <TextField name="note" label={t("fields.note")} />
    </FormScreen>
  );
}

function EntryLoader({ params }: { params: EntryParams }): ReactNode {
  const book = useBook();
  const query = useRead([params], async (db): Promise<Loaded | null> => {
    const stored = params.id ? await findRecord(db, "ledgerEntry", book.id, params.id) : null;
    if (params.id && !stored) return null;
    const partyId = stored?.partyId ?? params.partyId;
    return {
      stored,
      party: partyId ? await findParty(db, book.id, partyId) : null,
      named: params.settlesId ? await findLine(db, book.id, params.settlesId) : null,
    };
  });
  return (
    <RecordScreen query={query} holds>
      {(loaded) => <EntryForm params={params} {...loaded} />}
    </RecordScreen>
  );
}

/** Adds or edits a payment, a refund, an opening balance, or a plain "You gave" or "You got". */
export function EntryScreen(params: EntryParams): ReactNode {
  return (
    <WithSettlement lineId={params.id}>
      <EntryLoader params={params} />
    </WithSettlement>
  );
}
