import { AGE_BUCKETS, dueDatesIn, type AgeBucket, type Ageing, type Day } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";

/** Matches the open amounts that are in `bucket` on the day `on`. */
export function inBucket(bucket: AgeBucket, on: Day): SQL {
  const { from, to } = dueDatesIn(bucket, on);
  return bucket === "notDue"
    ? sql`(agesFrom is null or agesFrom >= ${from})`
    : sql`agesFrom between ${from} and ${to}`;
}

/** Sums `amount` in each bucket, as one text for `readAgeing`. */
export const ageingSums = (amount: string, on: Day): SQL =>
  sql.join(
    AGE_BUCKETS.map(
      (bucket) => sql`coalesce(sum(${sql.raw(amount)}) filter (where ${inBucket(bucket, on)}), 0)`,
    ),
    sql.raw(" || ' ' || "),
  );

export function readAgeing(sums: string): Ageing {
  const ageing = {} as Ageing;
  sums.split(" ").forEach((sum, i) => (ageing[AGE_BUCKETS[i]!] = BigInt(sum)));
  return ageing;
}
