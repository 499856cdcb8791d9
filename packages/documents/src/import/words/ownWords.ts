import {
  entryKind,
  FLAG_TYPES,
  PARTY_ROLES,
  PAYMENT_METHODS,
  presetsFor,
  TRANSACTION_TYPES,
  transactionKind,
  type ImportKind,
  type LedgerEntry,
  type PartyRole,
  type PaymentMethod,
  type Transaction,
  type TransactionFlag,
} from "@daybook/core";
import type { TextKey, Translator } from "@daybook/i18n";
import type { HeadMeaning } from "./commonHeads";
import { phraseOf } from "./phrases";

export type Typed = Pick<Transaction, "type" | "flag">;

type Words<T> = (readonly [phrase: string, meaning: T])[];

/** What our own exports and templates write in one language. */
export interface OwnWords {
  heads: Words<HeadMeaning>;
  types: Words<Typed>;
  entryKinds: Words<LedgerEntry["kind"]>;
  balances: Words<"opening" | "closing">;
  totals: Words<true>;
  roles: Words<PartyRole>;
  methods: Words<PaymentMethod>;
  statuses: Words<"paid" | "unpaid">;
  presets: Words<string>;
  sheets: Words<ImportKind>;
}

const HEADS: [TextKey, HeadMeaning][] = [
  ["fields.date", "date"],
  ["fields.dueDate", "dueDate"],
  ["fields.amount", "amount"],
  ["fields.paid", "paid"],
  ["fields.type", "type"],
  ["fields.category", "category"],
  ["fields.party", "party"],
  ["fields.name", "payee"],
  ["fields.reference", "reference"],
  ["fields.note", "note"],
  ["fields.currency", "currency"],
  ["fields.method", "method"],
  ["fields.phone", "phone"],
  ["fields.email", "email"],
  ["fields.address", "address"],
  ["fields.taxNumber", "taxNumber"],
  ["kinds.opening", "balance"],
  ["fields.balance", "balance"],
  ["documents.columns.gave", "gave"],
  ["documents.columns.got", "got"],
  ["documents.columns.debit", "debit"],
  ["documents.columns.credit", "credit"],
  ["documents.columns.details", "description"],
  ["documents.columns.role", "role"],
  ["documents.columns.due", "dueDate"],
  ["imports.columns.settles", "settles"],
  ["imports.columns.termsDays", "termsDays"],
  ["imports.columns.creditLimit", "creditLimit"],
  ["figures.moneyOut", "debit"],
  ["figures.moneyIn", "credit"],
  ["figures.toCollect", "gave"],
  ["figures.toPay", "got"],
  ["ageing.notDue", "other"],
  ["imports.columns.line", "other"],
  ["imports.columns.reason", "other"],
];

// A sale and a purchase come first, so that they keep the names which their returns share with the other types.
const TYPED: Typed[] = (["sale", "costOfSales", "income", "expense"] as const).flatMap((type) => [
  { type, flag: null },
  ...(Object.keys(FLAG_TYPES) as TransactionFlag[]).flatMap((flag) =>
    FLAG_TYPES[flag].includes(type) ? { type, flag } : [],
  ),
]);

const ENTRIES = (["payment", "opening", "refund", "plain"] as const).flatMap((kind) =>
  (["gave", "got"] as const).map((direction) => ({ kind, direction })),
);

const PRESETS = [...new Set([...presetsFor("personal"), ...presetsFor("business")])];

export function ownWords({ t }: Translator): OwnWords {
  const word = <T>(key: TextKey, meaning: T): readonly [string, T] => [phraseOf(t(key)), meaning];
  return {
    heads: HEADS.map(([key, meaning]) => word(key, meaning)),
    types: [
      ...TYPED.map((typed) => word(`kinds.${transactionKind(typed)}`, typed)),
      ...TYPED.map(
        (typed) =>
          [phraseOf(`${t(`types.${typed.type}`)} ${t(`kinds.${transactionKind(typed)}`)}`), typed] as const,
      ),
      ...TRANSACTION_TYPES.map((type) => word(`types.${type}`, { type, flag: null })),
    ],
    entryKinds: ENTRIES.map((entry) => word(`kinds.${entryKind(entry)}`, entry.kind)),
    balances: [word("kinds.opening", "opening"), word("documents.closingBalance", "closing")],
    totals: (
      ["fields.total", "figures.toCollect", "figures.toPay", "unnamed.customer", "unnamed.supplier"] as const
    ).map((key) => word(key, true)),
    roles: PARTY_ROLES.map((role) => word(`roles.${role}`, role)),
    methods: PAYMENT_METHODS.map((method) => word(`methods.${method}`, method)),
    statuses: [word("statuses.paid", "paid"), word("statuses.unpaid", "unpaid")],
    sheets: [
      word("documents.titles.transactions", "transactions"),
      word("documents.titles.parties", "parties"),
      word("documents.titles.entries", "ledger"),
    ],
    presets: PRESETS.map((preset) => word(`presets.${preset}`, preset)),
  };
}
