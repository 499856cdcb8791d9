import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { ColorDot } from "../../components/BookMark";
import { Card } from "../../components/Card";
import { dotted } from "../../components/Row";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { useColors } from "../../theme";
import { NoChart } from "./NoChart";

interface Pair {
  name: string;
  /** What stands under it, which may be shorter. */
  label: string;
  amounts: [bigint, bigint];
  onPress: () => void;
}

interface Props {
  title: string;
  series: [{ name: string; color: string }, { name: string; color: string }];
  pairs: Pair[];
}

const HEIGHT = 132;
const INNER_GAP = 2;
const WIDEST_BAR = 40;

/** Bars two by two. Each pair is one button, which reads out its amounts and opens its rows. */
export function PairedBars({ title, series, pairs }: Props): ReactNode {
  const { direction } = useTranslator();
  const [{ money }, colors] = [useBook(), useColors()];
  const [width, setWidth] = useState(0);
  const highest = pairs
    .flatMap(({ amounts }) => amounts)
    .reduce((most, amount) => (amount > most ? amount : most), 0n);
  const slot = width / pairs.length;
  const barWidth = Math.min(WIDEST_BAR, slot / 3);
  const outerGap = slot - 2 * barWidth - INNER_GAP;
  const bars = pairs.flatMap(({ amounts }) =>
    amounts.map((amount, i) => ({ value: Math.max(0, Number(amount)), frontColor: series[i]!.color })),
  );
  // The chart always draws from the left, so in a mirrored layout it is given the bars backwards.
  if (direction === "rtl") bars.reverse();

  return (
    <Card title={title}>
      {highest === 0n ? (
        <NoChart />
      ) : (
        <>
          <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Text look="tiny" tone="muted" tabular>
              {money(highest)}
            </Text>
            <View
              aria-hidden
              pointerEvents="none"
              className="overflow-hidden"
              style={{ height: HEIGHT + 12, direction: "ltr" }}
            >
              {width > 0 && (
                <BarChart
                  data={bars.map((bar, i) => ({ ...bar, spacing: i % 2 ? outerGap : INNER_GAP }))}
                  width={width}
                  height={HEIGHT}
                  maxValue={Number(highest)}
                  noOfSections={2}
                  barWidth={barWidth}
                  barBorderTopLeftRadius={3}
                  barBorderTopRightRadius={3}
                  // The chart indents by twice what it is given.
                  initialSpacing={outerGap / 4}
                  endSpacing={0}
                  hideYAxisText
                  yAxisLabelWidth={0}
                  yAxisThickness={0}
                  xAxisColor={colors.edge}
                  rulesColor={colors.line}
                  rulesType="solid"
                  disableScroll
                  disablePress
                />
              )}
            </View>
            <View className="flex-row" style={{ marginTop: -HEIGHT }}>
              {pairs.map(({ name, label, amounts, onPress }) => (
                <Pressable
                  key={name}
                  role="button"
                  aria-label={dotted(
                    name,
                    ...amounts.map((amount, i) => `${series[i]!.name} ${money(amount)}`),
                  )}
                  onPress={() => onPress()}
                  className="flex-1 active:bg-muted/10"
                  style={{ paddingTop: HEIGHT + 4 }}
                >
                  <Text look="tiny" tone="muted" align="center" numberOfLines={1}>
                    {label}
                  </Text>
                </Pressable>
              ))}
            </View>
          </View>
          <View className="flex-row flex-wrap justify-center gap-x-4">
            {series.map(({ name, color }) => (
              <View key={name} className="flex-row items-center gap-1.5">
                <ColorDot color={color} />
                <Text look="small" tone="muted">
                  {name}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
