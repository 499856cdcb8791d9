import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Tone } from "../theme";
import { Text } from "./Text";

interface FigureProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  tone?: Tone;
  size?: "hero" | "figure" | "heading" | "strong";
  caption?: string;
  captionTone?: Tone;
  /** Opens the rows behind it. */
  onPress?: () => void;
}

/** A label over an amount. A long amount takes a smaller size, as a broken or cut figure would mislead. */
export function Figure({
  label,
  value,
  tone,
  size = "heading",
  caption,
  captionTone = "muted",
  onPress,
}: FigureProps): ReactNode {
  const isLong = (value?.replace(/[\u200e\u200f]/g, "").length ?? 0) > (size === "hero" ? 15 : 12);
  const content = (
    <>
      <Text look="small" tone="muted">
        {label}
      </Text>
      <Text look={isLong ? (size === "hero" ? "figure" : "label") : size} tone={tone} tabular>
        {value ?? " "}
      </Text>
      {caption ? (
        <Text look="small" tone={captionTone}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className="min-h-11 active:opacity-60">
      {content}
    </Pressable>
  );
}

const FILLS: Record<Tone, string> = {
  plain: "bg-ink",
  muted: "bg-muted",
  accent: "bg-accent",
  positive: "bg-positive",
  negative: "bg-negative",
};

export function ProgressBar({
  label,
  fraction,
  tone = "accent",
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactNode {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 flex-row overflow-hidden rounded-full bg-well"
    >
      <View className={`rounded-full ${FILLS[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
