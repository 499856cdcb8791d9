import {
  isDay,
  monthOf,
  shiftPeriod,
  weekOf,
  yearOf,
  type Day,
  type Period,
  type PeriodUnit,
} from "@daybook/core";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useBook } from "../hooks/useBook";
import { DayInput } from "../platform/DayInput";
import { useToday } from "../state/today";
import { useTranslator } from "../state/translator";
import { Button, IconButton } from "./Button";
import { Chip } from "./Chip";
import { Field } from "./form/Field";
import { Row } from "./Row";
import { optionsOf, Segmented } from "./Segmented";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface PeriodSheetProps {
  period: Partial<Period>;
  onPick: (period: Period) => void;
  onClose: () => void;
}

/** The usual periods, and two days for any other. */
function PeriodSheet({ period, onPick, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslator();
  const [today, { yearStartMonth }] = [useToday(), useBook()];
  const [from, setFrom] = useState<Day>(period.from ?? monthOf(today).from);
  const [to, setTo] = useState<Day>(period.to ?? today);
  const pick = (picked: Period): void => (onClose(), onPick(picked));
  const usual = [
    ["common.today", { from: today, to: today }],
    ["periods.thisWeek", weekOf(today)],
    ["spans.thisMonth", monthOf(today)],
    ["spans.lastMonth", shiftPeriod(monthOf(today), "month", -1)],
    ["spans.thisYear", yearOf(today, yearStartMonth)],
  ] as const;
  const fromError = isDay(from) ? undefined : t("errors.dateInvalid");
  const toError = !isDay(to) ? t("errors.dateInvalid") : to < from ? t("errors.periodBackwards") : undefined;
  return (
    <Sheet title={t("fields.period")} onClose={onClose}>
      <ScrollView>
        {usual.map(([label, days]) => (
          <Row
            key={label}
            title={t(label)}
            checked={days.from === period.from && days.to === period.to}
            onPress={() => pick(days)}
          />
        ))}
        <View className="gap-3 border-t border-line p-4">
          <Field label={t("fields.from")} error={fromError}>
            <DayInput label={t("fields.from")} value={from} onChange={setFrom} />
          </Field>
          <Field label={t("fields.to")} error={toError}>
            <DayInput label={t("fields.to")} value={to} onChange={setTo} />
          </Field>
          <Button
            label={t("common.apply")}
            disabled={Boolean(fromError ?? toError)}
            onPress={() => pick({ from, to })}
          />
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** A list's date filter. */
export function PeriodChip({
  period,
  onChange,
}: {
  period: Partial<Period>;
  onChange: (period: Partial<Period>) => void;
}): ReactNode {
  const translator = useTranslator();
  const [isOpen, setOpen] = useState(false);
  const { from, to } = period;
  return (
    <>
      <Chip
        icon="open"
        label={from && to ? translator.period({ from, to }) : translator.t("transactions.dates")}
        selected={Boolean(from)}
        onPress={() => setOpen(true)}
        onRemove={from ? () => onChange({ from: undefined, to: undefined }) : undefined}
      />
      {isOpen && <PeriodSheet period={period} onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

export interface ChosenPeriod {
  unit: PeriodUnit;
  period: Period;
}

const UNITS = ["week", "month", "year", "custom"] as const;

/** Week, month, year or custom, with steps back and forward. */
export function PeriodPicker({
  value,
  onChange,
}: {
  value: ChosenPeriod;
  onChange: (value: ChosenPeriod) => void;
}): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [today, { yearStartMonth }] = [useToday(), useBook()];
  const [isCustomizing, setCustomizing] = useState(false);
  const { unit, period } = value;
  const current = { week: weekOf(today), month: monthOf(today), year: yearOf(today, yearStartMonth) };
  const step = (steps: number): void => onChange({ unit, period: shiftPeriod(period, unit, steps) });
  return (
    <View className="gap-1">
      <Segmented
        label={t("fields.period")}
        options={optionsOf(UNITS, (name) => t(`periods.${name}`))}
        value={unit}
        onChange={(next) =>
          next === "custom" ? setCustomizing(true) : onChange({ unit: next, period: current[next] })
        }
      />
      <View className="flex-row items-center">
        <IconButton label={t("periods.previous")} icon="previous" onPress={() => step(-1)} />
        <Text look="strong" align="center" aria-live="polite" className="flex-1">
          {unit === "month" ? translator.day(period.from, "month") : translator.period(period)}
        </Text>
        <IconButton label={t("periods.next")} icon="next" onPress={() => step(1)} />
      </View>
      {isCustomizing && (
        <PeriodSheet
          period={period}
          onPick={(picked) => onChange({ unit: "custom", period: picked })}
          onClose={() => setCustomizing(false)}
        />
      )}
    </View>
  );
}
