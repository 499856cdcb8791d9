import type { OpenBook } from "../../hooks/useBook";
import { AccountScreen } from "../../screens/account/AccountScreen";
import { ChangePasswordScreen } from "../../screens/account/ChangePasswordScreen";
import { PremiumScreen } from "../../screens/account/PremiumScreen";
import { SignInScreen } from "../../screens/account/SignInScreen";
import { DeleteAccountScreen, SignOutScreen } from "../../screens/account/SignOutScreen";
import { ActivityScreen } from "../../screens/activity/ActivityScreen";
import { NotSavedScreen } from "../../screens/activity/NotSavedScreen";
import { InviteScreen } from "../../screens/team/InviteScreen";
import { JoinScreen } from "../../screens/team/JoinScreen";
import { MemberScreen } from "../../screens/team/MemberScreen";
import { TeamScreen } from "../../screens/team/TeamScreen";
import { ownsBook, type Routes } from "../route";

export type AccountParams = {
  Account: undefined;
  SignIn: undefined;
  SignOut: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Premium: undefined;
  NotSaved: undefined;
  Team: undefined;
  Invite: undefined;
  Member: { id: string };
  Join: undefined;
  Activity: undefined;
};

const canBeShared = (book: OpenBook): boolean => ownsBook(book) && book.kind === "business" && !book.sample;

// No path may be one of the API's, which the same server answers.
export const accountRoutes: Routes<AccountParams> = {
  Account: {
    screen: AccountScreen,
    path: "me",
    hub: { group: "app", label: "account.title", icon: "cloud" },
  },
  SignIn: { screen: SignInScreen, path: "sign-in", isForm: true },
  SignOut: { screen: SignOutScreen, path: "sign-out", isForm: true },
  ChangePassword: { screen: ChangePasswordScreen, path: "me/password", isForm: true },
  DeleteAccount: { screen: DeleteAccountScreen, path: "me/delete", isForm: true },
  Premium: { screen: PremiumScreen, path: "premium" },
  NotSaved: { screen: NotSavedScreen, path: "not-saved" },
  Team: {
    screen: TeamScreen,
    path: "team",
    allowed: canBeShared,
    hub: { group: "book", label: "team.title", icon: "parties" },
  },
  Invite: { screen: InviteScreen, path: "team/invite", isForm: true, allowed: canBeShared },
  Member: { screen: MemberScreen, path: "team/member/:id", isForm: true, allowed: canBeShared },
  Join: {
    screen: JoinScreen,
    path: "join",
    isForm: true,
    hub: { group: "app", label: "team.join", icon: "key" },
  },
  Activity: {
    screen: ActivityScreen,
    path: "activity",
    hub: { group: "book", label: "activity.title", icon: "activity" },
  },
};
