import { keptState, type Settings } from "./settings";

export type Profile = NonNullable<Settings["account"]>;

interface Accounts {
  /** The open account's server, or the last one that was signed in to. */
  server: string | null;
  /** Accounts whose books were left on this device when another signed in. The last one opens again after it. */
  covered: (Profile & { server: string })[];
  /** Set from a sign-in until the account's books are here and the data that was open has been asked about. */
  isArriving: boolean;
  /** A purchase made on this device as a guest. An account's Premium is the server's to tell. */
  guestPremium: boolean;
}

export const useAccounts = keptState<Accounts>("daybook.accounts", {
  server: null,
  covered: [],
  isArriving: false,
  guestPremium: false,
});
