import { Refusal } from "@daybook/core";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "../../components/layout/Screen";
import { useNavigator } from "../../navigation/useNavigator";
import { enterPin, removePin, setPin, usePin } from "../../state/lock";
import { showToast, useOverlays } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { PinPad } from "./PinPad";

/** Sets, changes or removes the PIN. One that is set must be entered first. */
export function PinScreen({ purpose }: { purpose: "set" | "remove" }): ReactNode {
  const { t } = useTranslator();
  const { goBack } = useNavigator();
  const [hadPin] = useState(() => usePin.getState().pinHash !== null);
  const [step, setStep] = useState<"enter" | "choose" | "repeat">(hadPin ? "enter" : "choose");
  const [chosen, setChosen] = useState("");
  const [isCovered, isFocused] = [useOverlays(({ covered }) => covered), useIsFocused()];

  function take(pin: string): void {
    if (step === "choose") {
      setChosen(pin);
      return setStep("repeat");
    }
    if (step === "enter") {
      enterPin(pin);
      if (purpose !== "remove") return setStep("choose");
      removePin();
    } else if (pin === chosen) {
      setPin(pin);
    } else {
      setStep("choose");
      throw new Refusal("pinsDiffer");
    }
    showToast({ message: t("common.saved") });
    goBack();
  }

  return (
    <Screen title={t(!hadPin ? "lock.set" : purpose === "remove" ? "lock.remove" : "lock.change")} bookless>
      <View className="grow justify-center">
        <PinPad prompt={t(`lock.${step}`)} onEntered={take} idle={isCovered || !isFocused} />
      </View>
    </Screen>
  );
}
