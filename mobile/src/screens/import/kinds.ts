import { IMPORT_KINDS, may, type Access, type ImportKind } from "@daybook/core";

const ENTITIES = { transactions: "transaction", parties: "party", ledger: "ledgerEntry" } as const;

export const KIND_NAMES = {
  transactions: "documents.titles.transactions",
  parties: "documents.titles.parties",
  ledger: "documents.titles.entries",
} as const;

export const kindsAllowed = (access: Access): ImportKind[] =>
  IMPORT_KINDS.filter((kind) => may(access, "create", ENTITIES[kind]));

/** What money in and money out are called in each kind of file. */
export const FLOW_NAMES = {
  transactions: { in: "figures.moneyIn", out: "figures.moneyOut" },
  parties: { in: "figures.toPay", out: "figures.toCollect" },
  ledger: { in: "kinds.got", out: "kinds.gave" },
} as const;
