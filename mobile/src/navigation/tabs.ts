import { holds, may } from "@daybook/core";
import type { TextKey } from "@daybook/i18n";
import type { BookEntry } from "@daybook/store";
import type { IconName } from "../components/Icon";
import type { OpenBook } from "../hooks/useBook";
import type { TabName } from "./routes";

export interface Tab {
  name: TabName;
  path: string;
  label: TextKey;
  icon: IconName;
  allowed?: (book: OpenBook) => boolean;
}

export const seesLedgers = ({ access }: BookEntry): boolean => may(access, "read", "ledgerEntry");

export const TABS: Tab[] = [
  { name: "Home", path: "", label: "tabs.home", icon: "home" },
  { name: "Transactions", path: "transactions", label: "tabs.transactions", icon: "transactions" },
  { name: "Parties", path: "parties", label: "tabs.parties", icon: "parties", allowed: seesLedgers },
  {
    name: "Reports",
    path: "reports",
    label: "tabs.reports",
    icon: "reports",
    allowed: ({ access }) => holds(access, "viewReports"),
  },
  { name: "More", path: "more", label: "tabs.more", icon: "more" },
];

export const tabsOf = (book: OpenBook): Tab[] => TABS.filter(({ allowed }) => allowed?.(book) ?? true);
