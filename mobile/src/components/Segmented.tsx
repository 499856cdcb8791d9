import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value,>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: labelOf(value) }));

export interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-lg bg-well p-0.5">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full grow justify-center web:min-w-fit web:basis-0 rounded-md px-2 active:opacity-60 ${isChosen ? "bg-accent" : "bg-transparent"}`}
          >
            <Text look="label" tone={isChosen ? "onAccent" : "plain"} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
