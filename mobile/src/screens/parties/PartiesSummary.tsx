import { overdueOf } from "@daybook/core";
import type { Owed, PartyFilter } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { IconDisc } from "../../components/Icon";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { memoByValue } from "../../lib/memoByValue";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { AgeingBar } from "./AgeingBar";

interface Props {
  owed: Owed;
  filter: PartyFilter;
  onChange: (filter: PartyFilter) => void;
}

/** To collect, Overdue and To pay for the whole book. Each figure and each part of the bar filters the list. */
export const PartiesSummary = memoByValue(function PartiesSummary({
  owed,
  filter,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslator();
  const { money } = useBook();
  const side = filter.side ?? (filter.role === "supplier" ? "toPay" : "toCollect");
  const only = (next: PartyFilter): void => onChange({ sort: filter.sort, ...next });
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure
          label={t("figures.toCollect")}
          value={money(owed.toCollect.total)}
          tone="positive"
          onPress={() => only({ side: "toCollect" })}
        />
        <Figure
          label={t("figures.overdue")}
          value={money(owed.toCollect.overdue)}
          tone="accent"
          onPress={() => only({ side: "toCollect", state: "overdue" })}
        />
        <Figure
          label={t("figures.toPay")}
          value={money(owed.toPay.total)}
          tone="negative"
          onPress={() => only({ side: "toPay" })}
        />
      </View>
      <AgeingBar
        label={dotted(t(`figures.${side}`), t("parties.ageing"))}
        ageing={owed[side].ageing}
        chosen={filter.bucket}
        onChoose={(bucket) => only(bucket ? { side, bucket } : {})}
      />
    </Card>
  );
});

/** What is open on transactions with no party, as rows of their own wherever the filter would count them. */
export function UnnamedRows({ owed, filter }: Omit<Props, "onChange">): ReactNode {
  const { t } = useTranslator();
  const [{ money }, { navigate }] = [useBook(), useNavigator()];
  const { search, state, bucket } = filter;
  if (search || (state && state !== "owing" && state !== "overdue")) return null;
  return (
    [
      ["toCollect", "customer", "positive", "parties.owesYou"],
      ["toPay", "supplier", "negative", "parties.youOwe"],
    ] as const
  ).map(([side, role, tone, words]) => {
    const { total, ageing } = owed[side];
    const counted = bucket ? ageing[bucket] : state === "overdue" ? overdueOf(ageing) : total;
    if (counted === 0n || (filter.side ?? side) !== side || (filter.role ?? role) !== role) return null;
    const open = (): void => navigate("TransactionList", { filter: { partyId: null, status: "open" } });
    return (
      <Row
        key={side}
        leading={<IconDisc name="person" tone="muted" />}
        title={t(`unnamed.${role}`)}
        value={money(total)}
        valueTone={tone}
        caption={t(words)}
        onPress={open}
      />
    );
  });
}
