import { daysLate, magnitude } from "@daybook/core";
import type { PartyRow } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { initialOf } from "../../components/BookMark";
import { Badge } from "../../components/Chip";
import { dotted, Row, type RowProps } from "../../components/Row";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { balanceWords } from "../../lib/balances";
import { nearDay } from "../../lib/dates";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";

/** A party with its balance in words and colour, and how late it is. */
export function PartyItem({ party, ...row }: { party: PartyRow } & Partial<RowProps>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [{ money }, today] = [useBook(), useToday()];
  const { name, balance, oldestDue, archived, role } = party;
  const late = daysLate(oldestDue, today);
  const standing = oldestDue
    ? late === 0 && t("parties.dueOn", { day: nearDay(translator, oldestDue, today) })
    : t(balance === 0n ? `roles.${role}` : "parties.states.advance");
  return (
    <Row
      leading={
        <View aria-hidden className="min-h-9 min-w-9 items-center justify-center rounded-full bg-well">
          <Text look="strong" tone="muted">
            {initialOf(name)}
          </Text>
        </View>
      }
      title={name}
      badge={late > 0 && <Badge label={t("parties.daysLate", { count: late })} tone="negative" />}
      subtitle={dotted(standing, archived && t("common.archived"))}
      value={balance === 0n ? undefined : money(magnitude(balance))}
      valueTone={toneOf(balance)}
      caption={t(balanceWords(balance))}
      {...row}
    />
  );
}
