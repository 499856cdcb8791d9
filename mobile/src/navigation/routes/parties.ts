import type { PartyFilter } from "@daybook/store";
import { EntryScreen, type EntryParams } from "../../screens/ledger/EntryScreen";
import { ForgiveScreen, type ForgiveParams } from "../../screens/ledger/ForgiveScreen";
import { PartyScreen } from "../../screens/ledger/PartyScreen";
import { ReceiptScreen } from "../../screens/ledger/ReceiptScreen";
import { ChaseScreen, ReminderScreen } from "../../screens/ledger/ReminderScreens";
import { MergeScreen } from "../../screens/parties/MergeScreen";
import { PartyListScreen } from "../../screens/parties/PartiesScreen";
import { PartyFormScreen, type PartyFormParams } from "../../screens/parties/PartyFormScreen";
import type { Routes } from "../route";
import { seesLedgers as allowed } from "../tabs";

export type PartyParams = {
  PartyList: { filter?: PartyFilter };
  Party: { id: string };
  PartyForm: PartyFormParams;
  Merge: { id: string };
  Entry: EntryParams;
  Forgive: ForgiveParams;
  Receipt: { id: string };
  Reminder: { partyId: string };
  Chase: undefined;
};

export const partyRoutes: Routes<PartyParams> = {
  PartyList: { screen: PartyListScreen, path: "parties/found", allowed },
  Party: { screen: PartyScreen, path: "ledger/:id", allowed },
  PartyForm: { screen: PartyFormScreen, path: "party", isForm: true, allowed },
  Merge: { screen: MergeScreen, path: "ledger/:id/merge", isForm: true, allowed },
  Entry: { screen: EntryScreen, path: "entry", isForm: true, allowed },
  Forgive: { screen: ForgiveScreen, path: "ledger/:partyId/forgive", isForm: true, allowed },
  Receipt: { screen: ReceiptScreen, path: "receipt/:id", allowed },
  Reminder: { screen: ReminderScreen, path: "ledger/:partyId/reminder", allowed },
  Chase: {
    screen: ChaseScreen,
    path: "chase",
    allowed,
    hub: { group: "tracking", label: "reminders.chase", icon: "reminder" },
  },
};
