import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** A zone in which it is now about noon, so that no test runs across midnight. These names count westward. */
const hoursPastNoon = new Date().getUTCHours() - 12;
const NOON_ZONE = `Etc/GMT${hoursPastNoon < 0 ? "" : "+"}${hoursPastNoon}`;

/** The service worker is off, since it would copy every file into each test's fresh profile. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: NOON_ZONE,
  serviceWorkers: "block",
} as const;

/** `CHROMIUM`, else a Chromium on the path, else undefined for Playwright's own. */
export function chromiumPath(): string | undefined {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM ?? candidates.find((path) => existsSync(path));
}
