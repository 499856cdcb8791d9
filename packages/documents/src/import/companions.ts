import type { SheetFile } from "./files/open";
import { readImport, type Reading, type ReadOptions } from "./read";

/**
 * The other sheets of a workbook that we exported. They are imported with the chosen one, because a payment
 * in one sheet may settle a sale in another.
 */
export function companionsOf(file: SheetFile, chosen: Reading, { currency, today }: ReadOptions): Reading[] {
  const { sheetKind } = file.vocabulary.wordingFor(chosen.heads);
  const kinds = file.tables.map(({ name }) => sheetKind(name));
  if (chosen.mapping.kind !== kinds[chosen.mapping.sheet] || new Set(kinds).size < kinds.length) return [];
  return kinds
    .flatMap((kind, sheet) =>
      kind && sheet !== chosen.mapping.sheet ? readImport(file, { currency, today }, { sheet, kind }) : [],
    )
    .filter(({ questions, records }) => questions.length === 0 && records.length > 0);
}
