import { dotted as dottedIn } from "@daybook/documents";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTranslator } from "../state/translator";
import type { Tone } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface RowProps {
  title: string;
  subtitle?: string;
  subtitleLines?: number;
  /** A `Badge` after the title, or before the subtitle. */
  tag?: ReactNode;
  badge?: ReactNode;
  tone?: Tone;
  /** A plain icon, for menus. Lists of records give an `IconDisc` as `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** An amount or a setting's value, at the row's end. */
  value?: string;
  valueTone?: Tone;
  /** A short word under the value. */
  caption?: string;
  captionTone?: Tone;
  trailing?: ReactNode;
  /** Makes it one of a set of choices, or with `multiple`, one that is ticked or not. */
  checked?: boolean;
  multiple?: boolean;
  highlighted?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, tone, icon, leading, value, caption, trailing, checked, onPress } = props;
  const isChoice = checked !== undefined;
  const heading = (
    <Text tone={tone} numberOfLines={2} className="max-w-full">
      {title}
    </Text>
  );
  const details = subtitle ? (
    <Text
      look="small"
      tone="muted"
      numberOfLines={props.subtitleLines ?? (leading ? 2 : 3)}
      className="shrink"
    >
      {subtitle}
    </Text>
  ) : null;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone ?? "plain"} />)}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="shrink grow basis-[5.5rem]">
          {props.tag ? (
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              {heading}
              {props.tag}
            </View>
          ) : (
            heading
          )}
          {props.badge ? (
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              {props.badge}
              {details}
            </View>
          ) : (
            details
          )}
        </View>
        {value || caption ? (
          <View className="max-w-full items-end">
            {value ? (
              <Text
                look={props.valueTone === "muted" ? "body" : "strong"}
                tone={props.valueTone}
                align="end"
                tabular
              >
                {value}
              </Text>
            ) : null}
            {caption ? (
              <Text look="small" tone={props.captionTone ?? "muted"} align="end" tabular>
                {caption}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {trailing}
      {isChoice && <View className="w-5">{checked && <Icon name="check" tone="accent" />}</View>}
      {icon && onPress && !isChoice && !trailing && !tone && <Icon name="next" />}
    </>
  );
  const layout = `min-h-12 flex-row items-center gap-3 px-4 py-2.5 ${props.highlighted ? "bg-accent-wash" : ""}`;
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Pressable
      role={isChoice ? (props.multiple ? "checkbox" : "radio") : "button"}
      aria-checked={checked}
      onPress={() => onPress()}
      className={`${layout} active:bg-well`}
    >
      {content}
    </Pressable>
  );
}

/** The parts of a subtitle that are there, with dots between them, in the app's direction. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.some(Boolean)
    ? dottedIn(
        parts.map((part) => part || ""),
        useTranslator.getState().direction,
      )
    : "";
