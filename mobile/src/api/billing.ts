import { useSyncExternalStore } from "react";
import { useAccounts } from "../state/accounts";
import { useSettings } from "../state/settings";
import { getApi, useSession } from "./client";
import { syncNow, syncSoon } from "./sync";

/** What a store's billing would provide. A purchase that is refused or called off leaves Premium as it was. */
export interface BillingService {
  getStatus: () => boolean;
  purchasePremium: () => Promise<void>;
  /** Looks for an earlier purchase, and says whether Premium is now on. */
  restore: () => Promise<boolean>;
  /** Hears of a purchase and of a lapse. Returns the way to stop. */
  onChange: (listener: (isPremium: boolean) => void) => () => void;
}

function getStatus(): boolean {
  const { account } = useSettings.getState();
  const user = useSession.getState().session?.user;
  return account ? user?.id === account.id && user.premium : useAccounts.getState().guestPremium;
}

async function record(active: boolean): Promise<void> {
  if (!useSettings.getState().account) return void useAccounts.setState({ guestPremium: active });
  await (await getApi()).setPremium(active);
  if (!active) useAccounts.setState({ guestPremium: false });
  syncSoon();
}

/** Takes no payment. `lapse` stands for a subscription that runs out. */
export const billing: BillingService & { lapse: () => Promise<void> } = {
  getStatus,
  purchasePremium: () => record(true),
  lapse: () => record(false),
  async restore() {
    if (useSettings.getState().account) await syncNow();
    if (!getStatus() && useAccounts.getState().guestPremium) await record(true);
    return getStatus();
  },
  onChange(listener) {
    let last = getStatus();
    const compare = (): void => void (getStatus() !== last && listener((last = !last)));
    const stops = [
      useSettings.subscribe(compare),
      useSession.subscribe(compare),
      useAccounts.subscribe(compare),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

export const usePremium = (): boolean => useSyncExternalStore(billing.onChange, billing.getStatus);
