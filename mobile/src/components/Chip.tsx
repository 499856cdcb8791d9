import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useTranslator } from "../state/translator";
import type { Tone } from "../theme";
import { Icon, WASHES, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  selected?: boolean;
  /** A chip that opens a sheet shows `open`, and is a plain button rather than a tick box. */
  icon?: IconName;
  onPress: () => void;
  /** Adds a cross that takes the choice away. */
  onRemove?: () => void;
}

export function Chip({ label, selected = false, icon, onPress, onRemove }: ChipProps): ReactNode {
  const { t } = useTranslator();
  const tone = selected ? "onAccent" : "plain";
  return (
    // The pill is drawn inside its touch target, which is taller.
    <View className="max-w-full flex-row items-center">
      <View
        className={`absolute inset-x-0 inset-y-1 rounded-full border ${selected ? "border-accent bg-accent" : "border-edge bg-card"}`}
      />
      <Pressable
        role={icon ? "button" : "checkbox"}
        aria-checked={icon ? undefined : selected}
        onPress={() => onPress()}
        className={`min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1 active:opacity-60 ${onRemove ? "ps-3" : "px-3"}`}
      >
        <Text look="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {icon && !onRemove && <Icon name={icon} tone={selected ? tone : "muted"} size={14} />}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t("common.removeNamed", { name: label })}
          onPress={() => onRemove()}
          hitSlop={4}
          className="h-11 w-9 items-center justify-center active:opacity-60"
        >
          <Icon name="close" tone={tone} size={15} />
        </Pressable>
      )}
    </View>
  );
}

/** Chips that wrap, or with `scrolls`, one line of them that runs under the screen's margins. */
export function ChipRow({ scrolls, children }: { scrolls?: boolean; children: ReactNode }): ReactNode {
  if (!scrolls) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

export function Badge({ label, tone = "muted" }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={`max-w-full rounded-full px-2 py-0.5 ${WASHES[tone]}`}>
      <Text look="tiny" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
