import type { Day } from "@daybook/core";
import type { Translator } from "@daybook/i18n";

/** A day in a list, where the year is left out while it is this one. */
export const nearDay = (translator: Translator, day: Day, today: Day): string =>
  translator.day(day, day.slice(0, 4) === today.slice(0, 4) ? "short" : "medium");
