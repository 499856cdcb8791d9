import { z } from "zod";
import { isForgiven } from "../ledger/lines";
import { operationOf, type Change, type Operation } from "../records/changes";
import type { AnyRecord, Entity, Party, Transaction } from "../records/entities";
import { parseRecord } from "../records/traits";

export const RIGHTS = ["viewReports", "addTx", "editTx", "deleteTx", "ledger", "bills", "loans"] as const;
export type Right = (typeof RIGHTS)[number];
export type Perms = Record<Right, boolean>;

/** A right that is left out is not given. */
export const permsSchema = z.object(
  Object.fromEntries(RIGHTS.map((right) => [right, z.boolean().default(false)])) as Record<
    Right,
    z.ZodDefault<z.ZodBoolean>
  >,
);

/** What one person may do in one book. */
export interface Access {
  role: "owner" | "staff";
  perms: Perms;
  /** Set for staff while the owner's Premium has lapsed. */
  readOnly: boolean;
}

export const OWNER_ACCESS: Access = {
  role: "owner",
  perms: Object.fromEntries(RIGHTS.map((right) => [right, true])) as Perms,
  readOnly: false,
};

/** Met by holding every right of any one of its lists. */
export type Requirement = readonly (readonly Right[])[];

const ANY_MEMBER: Requirement = [[]];
const OWNER_ONLY: Requirement = [];

type Rule = Record<"read" | Operation, Requirement>;

const ownerWrites = (read: Requirement): Rule => ({
  read,
  create: OWNER_ONLY,
  update: OWNER_ONLY,
  delete: OWNER_ONLY,
});
const allWith = (right: Right): Rule => ({
  read: [[right]],
  create: [[right]],
  update: [[right]],
  delete: [[right]],
});

/** What staff need for each entity. `read` is for every row, whole; `viewOf` has the partial views. */
export const PERMISSIONS: Record<Entity, Rule> = {
  book: ownerWrites(ANY_MEMBER),
  category: { ...ownerWrites(ANY_MEMBER), create: [["addTx"]] },
  party: allWith("ledger"),
  transaction: {
    read: [["editTx"], ["deleteTx"], ["viewReports"]],
    create: [["addTx"]],
    update: [["editTx"]],
    delete: [["deleteTx"]],
  },
  ledgerEntry: { ...allWith("ledger"), update: [["ledger", "editTx"]], delete: [["ledger", "deleteTx"]] },
  partyNotice: allWith("ledger"),
  loan: allWith("loans"),
  repayment: allWith("loans"),
  bill: allWith("bills"),
  billPayment: allWith("bills"),
  budget: ownerWrites([["viewReports"]]),
  goal: ownerWrites([["viewReports"]]),
};

export const holds = (access: Access, right: Right): boolean =>
  access.role === "owner" || access.perms[right];

/** Whether `access` allows this on every record of the entity. Screens ask this to hide what staff may not use. */
export function may(access: Access, action: "read" | Operation, entity: Entity): boolean {
  if (access.role === "owner") return true;
  if (access.readOnly && action !== "read") return false;
  return PERMISSIONS[entity][action].some((rights) => rights.every((right) => access.perms[right]));
}

/** A party as members without the ledger right see it, and as they may create it. */
function partyByName({ id, bookId, name, role, archived, createdBy, updatedAt, deletedAt }: Party): Party {
  return parseRecord("party", { id, bookId, name, role, archived, createdBy, updatedAt, deletedAt });
}

/** What a member sees of a record: all of it, a part of it, or null. */
export function viewOf(access: Access, userId: string, entity: Entity, record: AnyRecord): AnyRecord | null {
  if (may(access, "read", entity)) return record;
  if (entity === "party") return partyByName(record as Party);
  if (entity !== "transaction") return null;
  const isLedgerLine = access.perms.ledger && (record as Transaction).partyId !== null;
  return record.createdBy === userId || isLedgerLine ? record : null;
}

const isByNameOnly = (party: Party): boolean =>
  Object.entries(partyByName(party)).every(([field, value]) => party[field as keyof Party] === value);

/** Whether `access` allows this change, judged against the stored row. */
export function mayChange(access: Access, change: Change): boolean {
  const operation = operationOf(change);
  if (change.entity === "party" && operation === "create" && isByNameOnly(change.after)) {
    if (may(access, "create", "transaction")) return true;
  }
  if (
    change.entity === "transaction" &&
    [change.before, change.after].some((version) => version && isForgiven(version))
  ) {
    if (!holds(access, "ledger")) return false;
  }
  // Whoever may delete may undo it.
  if (change.before?.deletedAt && !change.after.deletedAt && may(access, "delete", change.entity)) {
    const isUnchanged = Object.entries(change.before).every(
      ([field, value]) =>
        field === "deletedAt" || field === "updatedAt" || change.after[field as keyof AnyRecord] === value,
    );
    if (isUnchanged) return true;
  }
  return may(access, operation, change.entity);
}
