import type { ImportKind } from "@daybook/core";
import {
  checkFileSize,
  companionsOf,
  openFile,
  readImport,
  type Choices,
  type Reading,
  type SheetFile,
} from "@daybook/documents/import";
import { useState } from "react";
import { useBook } from "../../hooks/useBook";
import { useFileJob, type FileJob } from "../../hooks/useFileJob";
import { pickFile, type PickedFile } from "../../platform/pick-file";
import { useRemembered } from "../../state/settings";
import { useToday } from "../../state/today";

/** A chosen file, and what it gives under the user's choices so far. */
export interface Source extends PickedFile {
  file: SheetFile;
  choices: Choices;
  reading: Reading;
  /** The other sheets of a workbook that we exported. */
  companions: Reading[];
}

export interface SourceControls {
  source: Source | null;
  job: FileJob;
  pick: () => void;
  choose: (choices: Choices) => void;
  chooseEncoding: (encoding: string) => void;
  /** Keeps the choices for the next file with the same heads. */
  remember: () => void;
  clear: () => void;
}

type Recalled = [headsKey: string, choices: Choices][];

const MAPPINGS_KEPT = 30;

/** A choice is made afresh when one that it rests on changes. */
function withChoice(earlier: Choices, change: Choices): Choices {
  if ("sheet" in change) return change;
  const { sheet, headRow, kind } = earlier;
  return "headRow" in change || "kind" in change
    ? { sheet, headRow, kind, ...change }
    : { ...earlier, ...change };
}

export function useSource(kind: ImportKind | undefined): SourceControls {
  const { currency } = useBook();
  const today = useToday();
  const job = useFileJob();
  const [source, setSource] = useState<Source | null>(null);
  const [recalled, setRecalled] = useRemembered<Recalled>("import.mappings", []);

  const show = (picked: PickedFile, file: SheetFile, choices: Choices): void => {
    const recall = (key: string): Choices | undefined => new Map(recalled).get(key);
    const reading = readImport(file, { currency, today, recall }, choices);
    setSource({
      ...picked,
      file,
      choices,
      reading,
      companions: companionsOf(file, reading, { currency, today }),
    });
  };

  return {
    source,
    job,
    pick: () =>
      job.run(async (report) => {
        const picked = await pickFile(checkFileSize);
        if (!picked) return;
        await report(0);
        show(picked, await openFile(picked.bytes), { kind });
      }),
    choose: (change) => job.run(async () => show(source!, source!.file, withChoice(source!.choices, change))),
    chooseEncoding: (encoding) =>
      job.run(async () =>
        show(source!, await openFile(source!.bytes, { encoding }), { kind: source!.choices.kind }),
      ),
    remember() {
      const { reading, choices } = source!;
      if (!reading.headsKey) return;
      const { sheet, headRow, ...answers } = choices;
      const { kind, columns } = reading.mapping;
      const earlier = new Map(recalled).get(reading.headsKey);
      const kept = {
        ...(earlier?.kind === kind && earlier),
        ...answers,
        kind,
        ...(choices.columns && { columns }),
      };
      const others = recalled.filter(([key]) => key !== reading.headsKey);
      setRecalled([[reading.headsKey, kept] as Recalled[0], ...others].slice(0, MAPPINGS_KEPT));
    },
    clear: () => setSource(null),
  };
}
