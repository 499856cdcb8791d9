import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { useColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text, type TextTone } from "./Text";

const VARIANTS = {
  primary: ["bg-accent", "onAccent"],
  secondary: ["border border-edge bg-card", "plain"],
  positive: ["bg-positive-wash", "positive"],
  negative: ["bg-negative-wash", "negative"],
  link: ["", "accent"],
  quiet: ["", "muted"],
} satisfies Record<string, [string, TextTone]>;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  /** For its place in the layout only. */
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  disabled,
  busy,
  className = "",
}: ButtonProps): ReactNode {
  const [ground, tone] = VARIANTS[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-lg px-3 py-2 active:opacity-60 ${ground} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={variant === "primary" ? colors["on-accent"] : colors.muted} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text look="strong" tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = "plain",
}: Required<Action> & { tone?: TextTone }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-well"
    >
      <Icon name={icon} tone={tone} size={20} />
    </Pressable>
  );
}

/** The screen's main action, over its lower end corner. `Screen` leaves room for it below the content. */
export function FloatingButton({ label, icon = "add", onPress }: Action): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 end-4 h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-70"
    >
      <Icon name={icon} tone="onAccent" size={26} />
    </Pressable>
  );
}
