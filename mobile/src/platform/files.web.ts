import type { OutgoingFile } from "./files";

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareText(text: string): Promise<"shared" | "copied" | "cancelled"> {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => "copied");
  return navigator.share({ text }).then(
    () => "shared",
    (error: Error) => (error.name === "AbortError" ? "cancelled" : Promise.reject(error)),
  );
}
