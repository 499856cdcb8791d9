import { isCurrency, type Entity, type Language, type RecordOf } from "@daybook/core";
import { LANGUAGE_NAMES, type TextKey, type Translator } from "@daybook/i18n";

/** What it takes to put a record's values into words. */
export interface Reader {
  translator: Translator;
  currency: string | null;
  /** The name of a party, category, loan or bill. */
  nameOf: (id: string) => string | undefined;
}

type Field = { [E in Entity]: keyof RecordOf<E> }[Entity];
type Show = (value: never, reader: Reader) => string;

/** A field's label, how its value reads, and what it means to have none. */
type Wording = [label: TextKey, show?: Show, empty?: TextKey];

const money = (amount: number | string, { translator, currency }: Reader): string =>
  currency && isCurrency(currency) ? translator.money(BigInt(amount), currency) : "?";
const day = (value: string, { translator }: Reader): string => translator.day(value);
const count = (value: number, { translator }: Reader): string => translator.number(value);
const yesOrNo = (value: unknown, { translator }: Reader): string =>
  translator.t(value ? "activity.yes" : "activity.no");
const named = (id: string, { translator, nameOf }: Reader): string =>
  nameOf(id) ?? translator.t("activity.unknown");
const wordIn =
  (group: string, exceptions: Record<string, TextKey> = {}) =>
  (value: string, { translator }: Reader): string =>
    translator.t(exceptions[value] ?? (`${group}.${value}` as TextKey));

/** Every field of every entity, so that a new one cannot be forgotten. Null is for those that people never see. */
const WORDINGS: Record<Field, Wording | null> = {
  id: null,
  bookId: null,
  createdBy: null,
  createdAt: null,
  updatedAt: null,
  deletedAt: null,
  madeAt: null,
  ownerId: null,
  sample: null,
  preset: null,
  name: ["fields.name"],
  counterparty: ["fields.name"],
  type: ["fields.type", wordIn("types")],
  flag: [
    "activity.flag",
    wordIn("kinds", { return: "transactions.isReturn", discount: "documents.kinds.discount" }),
  ],
  kind: [
    "fields.type",
    wordIn("kinds", {
      personal: "books.personal",
      business: "activity.entities.book",
      payment: "activity.payment",
      plain: "activity.entities.ledgerEntry",
      reminder: "reminders.title",
      statement: "statements.title",
    }),
  ],
  direction: ["imports.columns.direction", wordIn("loans", { gave: "kinds.gave", got: "kinds.got" })],
  amountMinor: ["fields.amount", money],
  principalMinor: ["fields.amount", money],
  paidMinor: ["fields.paid", money, "transactions.paidInFull"],
  limitMinor: ["budgets.limit", money],
  targetMinor: ["goals.target", money],
  manualSavedMinor: ["goals.saved", money],
  creditLimitMinor: ["parties.creditLimit", money],
  balance: ["fields.balance", money],
  date: ["fields.date", day],
  paidOn: ["fields.date", day],
  startDate: ["fields.date", day],
  dueDate: ["fields.dueDate", day],
  forDueDate: ["fields.dueDate", day],
  targetDate: ["goals.targetDate", day],
  closedThrough: ["books.closeThrough", day],
  categoryId: ["fields.category", named],
  partyId: ["fields.party", named],
  loanId: ["activity.entities.loan", named],
  billId: ["activity.entities.bill", named],
  settlesId: [
    "ledger.against",
    (_, { translator }) => translator.t("activity.chosenLine"),
    "ledger.oldestFirst",
  ],
  method: ["fields.method", wordIn("methods")],
  role: ["documents.columns.role", wordIn("roles")],
  repeat: ["bills.repeat", wordIn("bills.repeats")],
  period: ["fields.period", wordIn("bills.repeats")],
  mode: ["goals.mode", wordIn("goals.modes")],
  reference: ["fields.reference"],
  note: ["fields.note"],
  phone: ["fields.phone"],
  contact: ["fields.phone"],
  email: ["fields.email"],
  address: ["fields.address"],
  taxNumber: ["fields.taxNumber"],
  currency: ["fields.currency"],
  color: ["common.color"],
  logo: ["books.logo", yesOrNo],
  language: ["parties.statementLanguage", (code: Language) => LANGUAGE_NAMES[code], "parties.sameAsApp"],
  termsDays: ["books.terms", count],
  remindDaysBefore: ["alerts.daysBefore", count],
  paymentInstructions: ["books.paymentInstructions"],
  paymentLink: ["books.paymentLink"],
  yearStartMonth: [
    "books.yearStart",
    (month: number, { translator }) =>
      translator.day(`2001-${String(month).padStart(2, "0")}-01`, "monthName"),
  ],
  archived: ["common.archived", yesOrNo],
  active: ["premium.active", yesOrNo],
};

const wordingOf = (field: string): Wording | null =>
  Object.hasOwn(WORDINGS, field) ? WORDINGS[field as Field] : null;

export const isEmpty = (value: unknown): boolean => value == null || value === "";

/** Those of the fields in `values` that people see, in reading order. */
export const shownFields = (values: object): string[] =>
  Object.keys(WORDINGS).filter((field) => field in values && wordingOf(field));

export const labelOf = (field: string, { translator }: Reader): string => translator.t(wordingOf(field)![0]);

export function valueOf(field: string, value: unknown, reader: Reader): string {
  const [, show = String, empty = "common.none"] = wordingOf(field)!;
  return isEmpty(value) ? reader.translator.t(empty) : show(value as never, reader);
}
