import type { PartyRow } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Card";
import { ProgressBar } from "../../components/Figure";
import { Text } from "../../components/Text";
import { useTranslator } from "../../state/translator";
import type { MonthEnd } from "./useMonthEnd";

export function MakingProgress({ monthEnd: { fraction, cancel } }: { monthEnd: MonthEnd }): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <Text look="label">{t("monthEnd.making")}</Text>
      <ProgressBar label={t("monthEnd.making")} fraction={fraction} />
      <Button label={t("common.cancel")} variant="secondary" onPress={cancel} />
    </>
  );
}

interface SendingRoundProps {
  parties: readonly PartyRow[];
  monthEnd: MonthEnd;
  /** Called with how many were sent. */
  onEnd: (sent: number) => void;
}

/** A share sheet takes one file and one recipient, so each statement waits for its own tap. */
export function SendingRound({ parties, monthEnd, onEnd }: SendingRoundProps): ReactNode {
  const { t } = useTranslator();
  const [{ place, sent }, setRound] = useState({ place: 0, sent: 0 });
  const party = parties[place]!;
  const isBusy = monthEnd.running !== null;
  const moveOn = (total: number): void =>
    place + 1 === parties.length ? onEnd(total) : setRound({ place: place + 1, sent: total });
  const progress = t("monthEnd.progress", { done: place + 1, total: parties.length });
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text look="label">{progress}</Text>
        <View className="flex-1">
          <ProgressBar label={progress} fraction={place / parties.length} />
        </View>
      </View>
      <Button
        label={t("monthEnd.sendTo", { party: party.name })}
        icon="share"
        busy={isBusy}
        onPress={async () => (await monthEnd.send([party.id], "pdf")) && moveOn(sent + 1)}
      />
      <Columns>
        <Button
          label={t("monthEnd.skip")}
          variant="secondary"
          disabled={isBusy}
          onPress={() => moveOn(sent)}
        />
        <Button
          label={t("monthEnd.stop")}
          variant="secondary"
          onPress={() => (monthEnd.cancel(), onEnd(sent))}
        />
      </Columns>
    </>
  );
}
