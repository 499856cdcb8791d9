import type { TextKey } from "@daybook/i18n";
import { rootNavigation } from "../navigation/useNavigator";

export interface Ad {
  title: TextKey;
  text: TextKey;
  open: () => void;
}

/** What an ad vendor would provide. */
export interface AdService {
  /** Null when there is none to show. */
  banner: () => Ad | null;
}

/** Advertises only Premium, and sends nothing anywhere. */
export const ads: AdService = {
  banner: () => ({
    title: "ads.premium",
    text: "ads.premiumHint",
    open: () => rootNavigation.navigate("Premium"),
  }),
};
