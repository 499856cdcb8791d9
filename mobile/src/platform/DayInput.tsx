import { localDay, localMoment, type Day } from "@daybook/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Platform, Pressable, ScrollView } from "react-native";
import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { useTranslator } from "../state/translator";
import { useColors, useScheme } from "../theme";

export interface DayInputProps {
  label: string;
  /** Empty when no day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
}

export function DayInput({ label, value, onChange }: DayInputProps): ReactNode {
  const { t, day, locale } = useTranslator();
  const [colors, scheme] = [useColors(), useScheme()];
  const [isOpen, setOpen] = useState(false);
  const shown = value || localDay();
  const done = (): void => {
    setOpen(false);
    onChange(shown);
  };
  const picker = {
    mode: "date",
    value: localMoment(shown),
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  } as const;
  // Drawn as a component, Android's dialog would jump back to `value` at each render.
  const open = (): void => (Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setOpen(true));

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value && day(value)}
        onPress={open}
        className="min-h-11 flex-1 justify-center px-3 active:opacity-60"
      >
        <Text tone={value ? "plain" : "muted"}>{value ? day(value) : t("common.none")}</Text>
      </Pressable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ScrollView>
            {/* Turning the month's wheel also changes the value, so here the sheet stays until Done. */}
            <DateTimePicker
              {...picker}
              display="inline"
              locale={locale}
              themeVariant={scheme}
              accentColor={colors.accent}
              style={{ alignSelf: "center" }}
            />
          </ScrollView>
          <Button label={t("common.done")} className="m-4" onPress={done} />
        </Sheet>
      )}
    </>
  );
}
