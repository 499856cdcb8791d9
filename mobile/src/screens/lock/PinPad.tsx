import { toAsciiDigits } from "@daybook/core";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import { directionProps } from "../../platform/direction";
import { useKeys } from "../../platform/keys";
import { PIN_LENGTH, secondsBlocked, usePin } from "../../state/lock";
import { useTranslator } from "../../state/translator";

interface KeyProps {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

function Key({ label, icon, disabled, onPress }: KeyProps): ReactNode {
  const ground = icon ? "" : "border border-line bg-card";
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-16 w-20 items-center justify-center rounded-xl active:bg-well ${ground} ${disabled ? "opacity-40" : ""}`}
    >
      {icon ? <Icon name={icon} tone="plain" size={22} /> : <Text look="title">{label}</Text>}
    </Pressable>
  );
}

function useSecondsBlocked(): number {
  const blockedUntil = usePin((pin) => pin.blockedUntil);
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const tick = (): void => setSeconds(secondsBlocked());
    const timer = setInterval(tick, 1_000);
    tick();
    return () => clearInterval(timer);
  }, [blockedUntil]);
  return seconds;
}

interface PinPadProps {
  prompt: string;
  /** Throws a `Refusal` to turn the PIN down. */
  onEntered: (pin: string) => void;
  onBiometrics?: () => void;
  /** Set while it is out of sight, where typing must not reach it. */
  idle?: boolean;
}

export function PinPad({ prompt, onEntered, onBiometrics, idle }: PinPadProps): ReactNode {
  const { t, number, explain } = useTranslator();
  // Quick typing can outrun a render.
  const typed = useRef("");
  const [length, setLength] = useState(0);
  const [problem, setProblem] = useState("");
  const seconds = useSecondsBlocked();

  function type(key: string): void {
    const digit = toAsciiDigits(key);
    if (secondsBlocked() > 0 || !/^(\d|Backspace)$/.test(digit)) return;
    const pin = key === "Backspace" ? typed.current.slice(0, -1) : typed.current + digit;
    typed.current = pin.length < PIN_LENGTH ? pin : "";
    setLength(typed.current.length);
    setProblem("");
    try {
      if (pin.length === PIN_LENGTH) onEntered(pin);
    } catch (refusal) {
      if (secondsBlocked() === 0) setProblem(explain(refusal));
    }
  }
  useKeys(idle ? null : type);

  const digitKey = (digit: number): ReactNode => (
    <Key key={digit} label={number(digit)} disabled={seconds > 0} onPress={() => type(String(digit))} />
  );
  return (
    <View className="items-center gap-4">
      <Text role="heading" aria-level={2} look="figure" align="center">
        {prompt}
      </Text>
      <View accessible role="img" aria-label={t("lock.typed", { number: length })} className="flex-row gap-4">
        {Array.from({ length: PIN_LENGTH }, (_, i) => (
          <View
            key={i}
            className={`h-4 w-4 rounded-full border ${i < length ? "border-accent bg-accent" : "border-edge"}`}
          />
        ))}
      </View>
      <Text role="alert" look="small" tone="negative" align="center" className="min-h-5">
        {seconds > 0 ? t("lock.wait", { count: seconds }) : problem}
      </Text>
      <View {...directionProps("ltr")} className="w-[17rem] flex-row flex-wrap justify-center gap-3">
        {[1, 2, 3, 4, 5, 6, 7, 8, 9].map(digitKey)}
        {onBiometrics ? (
          <Key label={t("lock.biometrics")} icon="biometrics" onPress={onBiometrics} />
        ) : (
          <View className="w-20" />
        )}
        {digitKey(0)}
        <Key label={t("lock.backspace")} icon="backspace" onPress={() => type("Backspace")} />
      </View>
    </View>
  );
}
