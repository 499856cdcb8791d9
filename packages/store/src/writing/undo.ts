import { byId, changedFields, fieldOf, type AnyRecord, type Change } from "@daybook/core";
import { storedRecords } from "../database/records";
import type { Writer } from "./writer";

/** Splits changes into runs of one entity in which no record appears twice. */
function batchesOf(changes: readonly Change[]): Change[][] {
  const batches: Change[][] = [];
  let ids = new Set<string>();
  for (const change of changes) {
    if (batches.at(-1)?.[0]?.entity !== change.entity || ids.has(change.after.id)) {
      batches.push([]);
      ids = new Set();
    }
    batches.at(-1)!.push(change);
    ids.add(change.after.id);
  }
  return batches;
}

/** Takes back the changes of an earlier write, last first. Fields that they did not touch stay as they are now. */
export async function undo(writer: Writer, changes: readonly Change[]): Promise<void> {
  for (const batch of batchesOf([...changes].reverse())) {
    const { entity } = batch[0]!;
    const stored = byId(
      await storedRecords(
        writer.db,
        entity,
        batch.map(({ after }) => after.id),
      ),
    );
    const drafts = batch.flatMap(({ before, after }): AnyRecord[] => {
      const current = stored.get(after.id);
      if (!current) return [];
      if (!before) return [{ ...current, deletedAt: current.deletedAt ?? writer.now }];
      const fields = changedFields(entity, before, after).map((field) => [field, fieldOf(before, field)]);
      return [{ ...current, ...Object.fromEntries(fields) }];
    });
    await writer.saveAll(entity, drafts);
  }
}
