import { groupBy } from "../collections";
import { faceValueOf, worthOf } from "../ledger/lines";
import type { HeldLine } from "./holdings";
import { settlesLabel } from "./rows";

/** Finds the opposite line of the same party that a row's "Settles" cell names, by its label or its reference. */
export function settledLineFinder(
  lines: readonly HeldLine[],
  currency: string,
): (line: HeldLine, named: string) => string | null {
  const names = lines.flatMap((line) =>
    [settlesLabel({ ...line, amountMinor: faceValueOf(line) }, currency), line.reference].map((name) => ({
      name,
      line,
    })),
  );
  const byName = groupBy(names, ({ name, line }) => `${line.partyId} ${name}`);
  return (line, named) =>
    byName.get(`${line.partyId} ${named}`)?.find((other) => worthOf(other.line) * worthOf(line) < 0)?.line
      .id ?? null;
}
