import type { Operation } from "@daybook/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "../../components/Chip";
import { dotted } from "../../components/Row";
import { Text } from "../../components/Text";
import type { Tone } from "../../theme";
import type { Description } from "./describe";

const TONES: Record<Operation, Tone> = { create: "positive", update: "accent", delete: "negative" };

interface ChangeItemProps {
  action: Operation;
  description: Description;
  /** Who and when, or where. */
  source: string;
  children?: ReactNode;
}

/** One change, in Activity or in "Not saved". Nothing in it is cut short. */
export function ChangeItem({ action, description, source, children }: ChangeItemProps): ReactNode {
  const { title, marks, amount, changes } = description;
  return (
    <View role="article" className="mx-4 gap-1 border-b border-line py-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Badge label={description.action} tone={TONES[action]} />
        <Text look="strong" className="shrink grow">
          {title}
        </Text>
        {amount && (
          <Text look="strong" tabular>
            {amount}
          </Text>
        )}
      </View>
      {marks.length > 0 && <Text look="small">{dotted(...marks)}</Text>}
      {changes.length > 0 && (
        <View className="rounded-lg bg-well px-3 py-2">
          <Text look="small">{changes.join("\n")}</Text>
        </View>
      )}
      <Text look="small" tone="muted">
        {source}
      </Text>
      {children}
    </View>
  );
}
