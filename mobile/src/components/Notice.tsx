import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../theme";
import { Button, type Action } from "./Button";
import { Icon, WASHES, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A hint, a warning (accent) or a failure (negative) within a screen. */
export function Notice({ text, tone = "muted", icon, action }: NoticeProps): ReactNode {
  const isAlert = tone === "negative";
  return (
    <View role={isAlert ? "alert" : undefined} className={`flex-row gap-2 rounded-lg p-3 ${WASHES[tone]}`}>
      <View className="pt-0.5">
        <Icon name={icon ?? (isAlert || tone === "accent" ? "warning" : "info")} tone={tone} size={15} />
      </View>
      <View className="flex-1">
        <Text look="small">{text}</Text>
        {action && <Button {...action} variant="link" className="-mb-3 -ms-3 self-start" />}
      </View>
    </View>
  );
}
