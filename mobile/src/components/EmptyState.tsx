import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type Action } from "./Button";
import { IconDisc, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The next step. */
  action?: Action | false;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-96 grow items-center justify-center gap-2 self-center p-6">
      <IconDisc name={icon} tone="accent" large />
      <Text look="heading" align="center" className="pt-1">
        {title}
      </Text>
      {hint && (
        <Text tone="muted" align="center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} className="mt-2 px-6" />}
    </View>
  );
}
