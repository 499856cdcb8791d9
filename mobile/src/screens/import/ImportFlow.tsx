import type { ImportKind } from "@daybook/core";
import { loadVocabulary } from "@daybook/documents/import";
import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../navigation/useNavigator";
import { ColumnsStep } from "./ColumnsStep";
import { DoneStep } from "./DoneStep";
import { FileStep } from "./FileStep";
import { PreviewStep } from "./PreviewStep";
import { useLastImport } from "./useLastImport";
import { useSource } from "./useSource";

/** File, columns, preview, done. Back goes one step, so that no choice is lost. */
export function ImportFlow({ kind }: { kind: ImportKind | undefined }): ReactNode {
  const navigator = useNavigator();
  const controls = useSource(kind);
  const last = useLastImport();
  const [step, setStep] = useState<"choosing" | "preview" | "done">("choosing");
  const { source } = controls;

  function pick(): void {
    setStep("choosing");
    controls.pick();
    // Every language's words are fetched while the user looks for the file.
    void loadVocabulary();
  }
  usePreventRemove(source !== null, ({ data: { action } }) => {
    if (action.type !== "GO_BACK" && action.type !== "POP") navigator.dispatch(action);
    else if (step === "preview") setStep("choosing");
    else controls.clear();
  });

  if (step === "done" && last) return <DoneStep last={last} onAnother={() => setStep("choosing")} />;
  if (!source) return <FileStep job={controls.job} onPick={pick} />;
  if (step !== "preview") {
    return (
      <ColumnsStep
        source={source}
        controls={controls}
        onNext={() => (controls.remember(), setStep("preview"))}
      />
    );
  }
  return <PreviewStep source={source} onSaved={() => (controls.clear(), setStep("done"))} />;
}
