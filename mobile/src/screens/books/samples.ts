import type { Writer } from "@daybook/store";
import { addSamples } from "@daybook/store/samples";
import { openBook, useSettings } from "../../state/settings";

export async function openSamples(writer: Writer): Promise<void> {
  openBook((await addSamples(writer, useSettings.getState().currency)).id);
}
