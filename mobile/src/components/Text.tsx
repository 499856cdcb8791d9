import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { Tone } from "../theme";

const LOOKS = {
  hero: "text-3xl font-extrabold",
  title: "text-2xl font-extrabold",
  figure: "text-xl font-bold",
  heading: "text-lg font-bold",
  strong: "text-base font-semibold",
  body: "text-base",
  label: "text-sm font-semibold",
  small: "text-sm",
  tiny: "text-xs font-semibold",
};

export type TextTone = Tone | "onAccent" | "onBar" | "onBarMuted" | "barAccent";

export const TEXT_TONES: Record<TextTone, string> = {
  plain: "text-ink",
  muted: "text-muted",
  accent: "text-accent-ink",
  positive: "text-positive-ink",
  negative: "text-negative-ink",
  onAccent: "text-on-accent",
  onBar: "text-bar-ink",
  onBarMuted: "text-bar-muted",
  barAccent: "text-accent",
};

// A phone mirrors left and right by itself. A browser would align each text by its own script.
const ALIGNMENTS = {
  start: "text-left web:rtl:text-right",
  center: "text-center",
  end: "text-right web:rtl:text-left",
};

const TABULAR = { fontVariant: ["tabular-nums" as const] };

export interface Props extends TextProps {
  look?: keyof typeof LOOKS;
  tone?: TextTone;
  align?: keyof typeof ALIGNMENTS;
  /** For money: digits of one width. */
  tabular?: boolean;
}

export function Text({
  look = "body",
  tone = "plain",
  align = "start",
  tabular,
  className = "",
  ...props
}: Props): ReactNode {
  const classes = `${LOOKS[look]} ${TEXT_TONES[tone]} ${ALIGNMENTS[align]} ${className}`;
  return <NativeText className={classes} style={tabular ? TABULAR : undefined} {...props} />;
}
