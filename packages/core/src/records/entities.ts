import { z } from "zod";
import { isCurrency } from "../money/currencies";
import {
  amount,
  amountOrZero,
  color,
  day,
  dayCount,
  email,
  freeText,
  id,
  moment,
  name,
  note,
  optional,
  reference,
  text,
} from "./fields";

export const LANGUAGES = [
  "en",
  "es",
  "pt",
  "fr",
  "de",
  "it",
  "ru",
  "tr",
  "ar",
  "ur",
  "hi",
  "bn",
  "id",
  "vi",
  "sw",
  "zh",
  "ja",
] as const;
export const TRANSACTION_TYPES = ["income", "expense", "sale", "costOfSales"] as const;
export const PARTY_ROLES = ["customer", "supplier", "both"] as const;
export const PAYMENT_METHODS = ["cash", "bank", "mobile", "card", "cheque", "other"] as const;
export const BILL_REPEATS = ["none", "weekly", "monthly", "yearly"] as const;

export type Language = (typeof LANGUAGES)[number];
export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export type PartyRole = (typeof PARTY_ROLES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const FLAGS = ["return", "discount", "writeOff", "drawings", "capital", "dailyTotal"] as const;
export type TransactionFlag = (typeof FLAGS)[number];

/** The types of transaction that each flag may mark. */
export const FLAG_TYPES: Record<TransactionFlag, readonly TransactionType[]> = {
  return: TRANSACTION_TYPES,
  discount: ["sale", "costOfSales"],
  writeOff: ["expense"],
  drawings: ["expense"],
  capital: ["income"],
  dailyTotal: ["sale"],
};

/** The longest logo, in characters of its data URI. Its 60 KB leave a one-page statement under 100 KB. */
export const LOGO_LIMIT = 80_000;

const EPOCH = "1970-01-01T00:00:00.000Z";

/** What every record has. A book's `bookId` is its own id. The writer sets the last three, not the form. */
const common = {
  id,
  bookId: id,
  createdBy: optional(text(64)),
  updatedAt: moment.default(EPOCH),
  deletedAt: optional(moment),
};

const contactDetails = {
  email,
  address: freeText(300),
  taxNumber: freeText(40),
  termsDays: optional(dayCount(365)),
};

/** What a transaction and a ledger entry share as lines of a party's ledger. */
const line = {
  amountMinor: amount,
  date: day,
  note,
  reference,
  dueDate: optional(day),
  settlesId: optional(id),
};

const book = z.object({
  ...common,
  kind: z.enum(["personal", "business"]),
  name,
  currency: z.string().refine(isCurrency, "currencyUnknown"),
  ownerId: optional(text(64)),
  createdAt: moment.default(EPOCH),
  color: color.default("#f5a623"),
  logo: optional(
    z
      .string()
      .max(LOGO_LIMIT, "logoBroken")
      .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/]+=*$/, "logoBroken"),
  ),
  phone: freeText(40),
  ...contactDetails,
  paymentInstructions: note,
  paymentLink: freeText(500).refine((link) => /^$|^(https?:\/\/|upi:)\S+$/i.test(link), "linkInvalid"),
  yearStartMonth: z.int().min(1).max(12).default(1),
  closedThrough: optional(day),
  archived: z.boolean().default(false),
  sample: z.boolean().default(false),
});

const category = z.object({
  ...common,
  name,
  kind: z.enum(["income", "expense"]),
  color: color.default("#9aa3ad"),
  /** Set while a default category keeps its name, which is then shown in the reader's language. */
  preset: optional(text(40)),
  archived: z.boolean().default(false),
});

const party = z.object({
  ...common,
  name,
  role: z.enum(PARTY_ROLES),
  /** The phone number, as free text. */
  contact: optional(text(80)),
  ...contactDetails,
  creditLimitMinor: optional(amount),
  language: optional(z.enum(LANGUAGES)),
  /** Private: it never prints. */
  note,
  archived: z.boolean().default(false),
});

const transaction = z
  .object({
    ...common,
    type: z.enum(TRANSACTION_TYPES),
    flag: optional(z.enum(FLAGS)),
    ...line,
    /** What was paid on the spot. Null means all of it. */
    paidMinor: optional(amountOrZero),
    categoryId: optional(id),
    partyId: optional(id),
  })
  .refine((t) => (t.paidMinor ?? 0) <= t.amountMinor, { error: "paidTooMuch", path: ["paidMinor"] })
  .refine((t) => !t.flag || FLAG_TYPES[t.flag].includes(t.type), { error: "invalidValue", path: ["flag"] });

const ledgerEntry = z.object({
  ...common,
  partyId: id,
  direction: z.enum(["gave", "got"]),
  kind: z.enum(["plain", "payment", "opening", "refund"]).default("plain"),
  ...line,
  method: optional(z.enum(PAYMENT_METHODS)),
});

/** A reminder or statement that was made for a party, with the balance that it showed on `date`. */
const partyNotice = z.object({
  ...common,
  partyId: id,
  kind: z.enum(["reminder", "statement"]),
  madeAt: moment,
  date: day,
  /** Minor units as text, since a balance may pass the largest exact JSON number. */
  balance: z.string().regex(/^-?\d{1,24}$/),
});

const loan = z.object({
  ...common,
  direction: z.enum(["lent", "borrowed"]),
  counterparty: name,
  principalMinor: amount,
  startDate: day,
  dueDate: optional(day),
  remindDaysBefore: dayCount(365).default(0),
});

const repayment = z.object({ ...common, loanId: id, amountMinor: amount, date: day });

const bill = z.object({
  ...common,
  name,
  amountMinor: amount,
  /** The first due date. The next one follows from it and from the payments. */
  dueDate: day,
  repeat: z.enum(BILL_REPEATS),
  remindDaysBefore: dayCount(30).default(0),
  active: z.boolean().default(true),
  categoryId: optional(id),
});

const billPayment = z.object({ ...common, billId: id, amountMinor: amount, paidOn: day, forDueDate: day });

const budget = z.object({
  ...common,
  categoryId: id,
  period: z.enum(["weekly", "monthly"]),
  limitMinor: amount,
});

const goal = z.object({
  ...common,
  name,
  targetMinor: amount,
  targetDate: optional(day),
  mode: z.enum(["netSavings", "manual"]),
  manualSavedMinor: amountOrZero.default(0),
  /** The day it was made, from which net savings count. */
  startDate: optional(day),
});

/** Every kind of record that syncs, each after those that it refers to. */
export const SCHEMAS = {
  book,
  category,
  party,
  transaction,
  ledgerEntry,
  partyNotice,
  loan,
  repayment,
  bill,
  billPayment,
  budget,
  goal,
};

export type Entity = keyof typeof SCHEMAS;
export const ENTITIES = Object.keys(SCHEMAS) as Entity[];

export type RecordOf<E extends Entity> = z.output<(typeof SCHEMAS)[E]>;
/** A record as it is written: fields with defaults may be left out. */
export type DraftOf<E extends Entity> = z.input<(typeof SCHEMAS)[E]>;
export type AnyRecord = RecordOf<Entity>;

export type Book = RecordOf<"book">;
export type Category = RecordOf<"category">;
export type Party = RecordOf<"party">;
export type Transaction = RecordOf<"transaction">;
export type LedgerEntry = RecordOf<"ledgerEntry">;
export type PartyNotice = RecordOf<"partyNotice">;
export type Loan = RecordOf<"loan">;
export type Repayment = RecordOf<"repayment">;
export type Bill = RecordOf<"bill">;
export type BillPayment = RecordOf<"billPayment">;
export type Budget = RecordOf<"budget">;
export type Goal = RecordOf<"goal">;
