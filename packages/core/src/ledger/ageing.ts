import { addDays, daysBetween, FIRST_DAY, LAST_DAY, type Day } from "../dates/days";
import type { Period } from "../dates/periods";
import { sumOf, type Minor } from "../money/amounts";
import type { PartyRole } from "../records/entities";

export const AGE_BUCKETS = ["notDue", "days1to30", "days31to60", "days61to90", "over90"] as const;
export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** Open amounts by how late they are. They keep the balance's sign, and add up to it. */
export type Ageing = Record<AgeBucket, bigint>;

const BUCKET_DAYS = 30;

/** The day from which an open amount is late. An advance is never late, and has none. */
export function agesFrom(due: Day, open: number, role: PartyRole): Day | null {
  const isAdvance = role === "customer" ? open < 0 : role === "supplier" && open > 0;
  return isAdvance ? null : due;
}

export const daysLate = (due: Day | null, on: Day): number => (due && due < on ? daysBetween(due, on) : 0);

export const bucketOf = (late: number): AgeBucket => AGE_BUCKETS[Math.min(Math.ceil(late / BUCKET_DAYS), 4)]!;

/** The due dates that are in `bucket` on the day `on`. */
export function dueDatesIn(bucket: AgeBucket, on: Day): Period {
  const step = AGE_BUCKETS.indexOf(bucket);
  return {
    from: bucket === "over90" ? FIRST_DAY : addDays(on, -step * BUCKET_DAYS),
    to: bucket === "notDue" ? LAST_DAY : addDays(on, -(step - 1) * BUCKET_DAYS - 1),
  };
}

export function ageingOf(amounts: Iterable<{ open: Minor; daysLate: number }>): Ageing {
  const ageing: Ageing = { notDue: 0n, days1to30: 0n, days31to60: 0n, days61to90: 0n, over90: 0n };
  for (const amount of amounts) ageing[bucketOf(amount.daysLate)] += BigInt(amount.open);
  return ageing;
}

export function sumAgeing(all: readonly Ageing[]): Ageing {
  return Object.fromEntries(
    AGE_BUCKETS.map((bucket) => [bucket, sumOf(all, (ageing) => ageing[bucket])]),
  ) as Ageing;
}

export const ageingTotal = (ageing: Ageing): bigint => sumOf(AGE_BUCKETS, (bucket) => ageing[bucket]);

export const overdueOf = (ageing: Ageing): bigint => ageingTotal(ageing) - ageing.notDue;
