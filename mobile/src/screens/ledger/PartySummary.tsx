import { magnitude, may, type PartyNotice } from "@daybook/core";
import type { Owed, PartyAccount } from "@daybook/store";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Action } from "../../components/Button";
import { Card } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { IconDisc } from "../../components/Icon";
import { dotted } from "../../components/Row";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { balanceWords } from "../../lib/balances";
import { callLink, smsLink } from "../../lib/contact-links";
import { memoByValue } from "../../lib/memoByValue";
import { openLink } from "../../lib/sharing";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";
import { AgeingBar } from "../parties/AgeingBar";
import { remindedWords } from "./Composer";

export interface PartyDetail {
  party: PartyAccount;
  owed: Owed;
  reminder: PartyNotice | null;
}

interface ShortcutsProps {
  partyId: string;
  contact: string | null;
  owes: boolean;
}

const Shortcuts = memo(function Shortcuts({ partyId, contact, owes }: ShortcutsProps): ReactNode {
  const { t } = useTranslator();
  const [{ access }, { push }] = [useBook(), useNavigator()];
  const mayAdd = may(access, "create", "ledgerEntry");
  const shortcuts: (Required<Action> | false | null | "")[] = [
    mayAdd && {
      label: t("kinds.gave"),
      icon: "moneyOut",
      onPress: () => push("Entry", { partyId, kind: "plain", direction: "gave" }),
    },
    mayAdd && {
      label: t("kinds.got"),
      icon: "moneyIn",
      onPress: () => push("Entry", { partyId, kind: "plain", direction: "got" }),
    },
    owes && { label: t("ledger.remind"), icon: "reminder", onPress: () => push("Reminder", { partyId }) },
    contact && { label: t("ledger.call"), icon: "call", onPress: () => openLink(callLink(contact)) },
    contact && { label: t("ledger.message"), icon: "sms", onPress: () => openLink(smsLink(contact)) },
  ];
  return (
    <View className="-mx-4 -mb-1 flex-row flex-wrap justify-around gap-y-2 border-t border-line px-2 pt-3">
      {shortcuts.map(
        (shortcut) =>
          shortcut && (
            <Pressable
              key={shortcut.icon}
              role="button"
              onPress={() => shortcut.onPress()}
              className="min-w-12 items-center gap-1 px-0.5 active:opacity-60"
            >
              <IconDisc
                name={shortcut.icon}
                tone={
                  shortcut.icon === "moneyOut"
                    ? "negative"
                    : shortcut.icon === "moneyIn"
                      ? "positive"
                      : "plain"
                }
              />
              <Text look="tiny" align="center">
                {shortcut.label}
              </Text>
            </Pressable>
          ),
      )}
    </View>
  );
});

/** The balance, what is overdue and how late, and the quick things to do at the counter. */
export const PartySummary = memoByValue(function PartySummary({
  party,
  owed,
  reminder,
}: PartyDetail): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { money } = useBook();
  const { balance, creditLimitMinor, oldestDue } = party;
  const { overdue, ageing } = owed[balance < 0n ? "toPay" : "toCollect"];
  const notes = dotted(
    party.archived && t("common.archived"),
    creditLimitMinor !== null && `${t("parties.creditLimit")} ${money(creditLimitMinor)}`,
    reminder && remindedWords(translator, reminder),
    party.note,
  );
  return (
    <Card>
      <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
        <Figure
          size="hero"
          label={dotted(
            t("fields.balance"),
            t(balanceWords(balance)),
            balance !== 0n && !oldestDue && t("parties.states.advance"),
          )}
          value={money(magnitude(balance))}
          tone={toneOf(balance)}
        />
        {overdue > 0n && <Figure label={t("figures.overdue")} value={money(overdue)} tone="accent" />}
      </View>
      {overdue > 0n && <AgeingBar label={t("parties.ageing")} ageing={ageing} />}
      {notes !== "" && (
        <Text look="small" tone="muted" numberOfLines={3}>
          {notes}
        </Text>
      )}
      <Shortcuts partyId={party.id} contact={party.contact} owes={balance > 0n} />
    </Card>
  );
});
