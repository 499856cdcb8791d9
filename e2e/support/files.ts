/** Taps `button` and answers the file dialog that it opens, with a path or with `{ name, content, mimeType }`. */
export async function pickFile(app, button, file) {
  const [dialog] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(button)]);
  const given =
    typeof file === "string"
      ? file
      : { name: file.name, mimeType: file.mimeType ?? "text/csv", buffer: Buffer.from(file.content) };
  await dialog.setFiles(given);
}
