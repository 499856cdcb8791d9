import type { TextKey } from "@daybook/i18n";
import type { ComponentType } from "react";
import type { IconName } from "../components/Icon";
import type { OpenBook } from "../hooks/useBook";

export interface Route<Props> {
  screen: ComponentType<Props>;
  /** Its address in a browser. Params not named in it go in the query; all are text, but for `filter`. */
  path: string;
  /** A form slides up from below. */
  isForm?: boolean;
  /** Whether the user may open it in this book. Else it says so, and the More tab leaves it out. */
  allowed?: (book: OpenBook) => boolean;
  /** Lists it on the More tab. */
  hub?: { group: "book" | "tracking" | "data" | "app"; label: TextKey; icon: IconName };
}

/** A route for each name in `Params`. Its screen takes the params as props. */
export type Routes<Params> = {
  [Name in keyof Params]: Route<NonNullable<Params[Name]> extends never ? object : NonNullable<Params[Name]>>;
};

export const ownsBook = ({ access }: OpenBook): boolean => access.role === "owner";
