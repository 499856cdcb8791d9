import { AGE_BUCKETS, ageingTotal, shareOf, type AgeBucket, type Ageing } from "@daybook/core";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";

const FILLS: Record<AgeBucket, string> = {
  notDue: "bg-positive",
  days1to30: "bg-accent",
  days31to60: "bg-negative/60",
  days61to90: "bg-negative",
  over90: "bg-violet",
};

interface Props {
  label: string;
  ageing: Ageing;
  chosen?: AgeBucket;
  /** Makes each part a filter. */
  onChoose?: (bucket: AgeBucket | undefined) => void;
}

/** What is open by how late it is: one bar, and under it each part that holds anything. */
export function AgeingBar({ label, ageing, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslator();
  const { money } = useBook();
  const total = ageingTotal(ageing);
  const buckets = AGE_BUCKETS.filter((bucket) => ageing[bucket] > 0n || bucket === chosen);
  if (buckets.length === 0) return null;
  const toggle = (bucket: AgeBucket): void => onChoose?.(bucket === chosen ? undefined : bucket);
  const Part = onChoose ? Pressable : View;

  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text look="small" tone="muted">
        {label}
      </Text>
      <View aria-hidden className="flex-row gap-0.5 overflow-hidden rounded-full">
        {buckets.map((bucket) => (
          <Part
            key={bucket}
            tabIndex={-1}
            onPress={() => toggle(bucket)}
            className={`h-2.5 min-w-1.5 ${FILLS[bucket]} ${chosen && chosen !== bucket ? "opacity-30" : ""}`}
            style={{ flexGrow: (shareOf(ageing[bucket], total) ?? 1) * 100 }}
          />
        ))}
      </View>
      <View className="-mx-2 -mb-2 flex-row flex-wrap">
        {buckets.map((bucket) => (
          <Part
            key={bucket}
            {...(onChoose && {
              role: "checkbox",
              "aria-checked": bucket === chosen,
              onPress: () => toggle(bucket),
            })}
            className={`min-h-11 grow justify-center rounded-lg px-2 ${bucket === chosen ? "bg-accent-wash" : ""} ${onChoose ? "active:opacity-60" : ""}`}
          >
            <View className="flex-row items-center gap-1">
              <View className={`h-2 w-2 rounded-full ${FILLS[bucket]}`} />
              <Text look="tiny" tone="muted">
                {t(`ageing.${bucket}`)}
              </Text>
            </View>
            <Text look="label" tabular>
              {money(ageing[bucket])}
            </Text>
          </Part>
        ))}
      </View>
    </View>
  );
}
