import { safeFileName } from "@daybook/documents";
import { shareFile } from "../../platform/files";
import { showError } from "../../state/overlays";

export function shareCsv(nameParts: string[], content: string): void {
  shareFile({ name: safeFileName(nameParts, "csv"), mimeType: "text/csv", content }).catch(showError);
}
