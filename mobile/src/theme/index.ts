import type { Minor } from "@daybook/core";
import { Appearance, useWindowDimensions } from "react-native";
import { create } from "zustand";
import { useSettings } from "../state/settings";
import palette from "./palette.json";

export type Scheme = keyof typeof palette;
export type Colors = (typeof palette)[Scheme];

/** What a colour says. It never says it alone: a sign or a word goes with it. */
export type Tone = "plain" | "muted" | "accent" | "positive" | "negative";

export const toneOf = (amount: Minor): Tone => (amount > 0 ? "positive" : amount < 0 ? "negative" : "plain");

// One listener for all: in a browser, `useColorScheme` runs a media query for each component that calls it.
const useSystemScheme = create(() => ({ system: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ system: colorScheme }));

export function useScheme(): Scheme {
  const { system } = useSystemScheme();
  const theme = useSettings((settings) => settings.theme);
  if (theme !== "system") return theme;
  return system === "dark" ? "dark" : "light";
}

/** For charts and native controls, which take no class names. */
export const useColors = (): Colors => palette[useScheme()];

/** Whether the window has room for the sidebar and for two panes. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 960;
