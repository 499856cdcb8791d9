import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { CARD } from "../../components/Card";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useTranslator } from "../../state/translator";
import { SettingRow } from "./SettingRow";
import type { Askable, Setting } from "./settings";
import type { Source } from "./useSource";

interface QuestionsProps {
  reading: Source["reading"];
  settings: Partial<Record<Askable, Setting>>;
}

/** What the file cannot tell. No answer is ticked until the user gives it, and an answered question stays in its place. */
export function Questions({ reading, settings }: QuestionsProps): ReactNode {
  const { t } = useTranslator();
  const [answered, setAnswered] = useState<Askable[]>([]);
  return (Object.entries(settings) as [Askable, Setting][]).map(([question, setting]) => {
    const isOpen = reading.questions.includes(question);
    if (!isOpen && !answered.includes(question)) return null;
    const choose = (value: unknown): void => {
      setAnswered([...answered, question]);
      setting.choose(value as never);
    };
    const title = t(`imports.ask.${question}`, { value: reading.examples[question] ?? "" });
    return (
      <View key={question} className={`${CARD} overflow-hidden`}>
        <View className={`px-4 py-3 ${isOpen ? "bg-accent-wash" : "bg-well"}`}>
          <Text look="strong">{title}</Text>
        </View>
        {question === "encoding" ? (
          <SettingRow setting={{ ...setting, choose, value: isOpen ? null : setting.value }} />
        ) : (
          <View role="radiogroup" aria-label={title}>
            {setting.choices.map(({ value, label, row }) => {
              const checked = !isOpen && value === setting.value;
              return (
                <Row
                  key={label}
                  title={label}
                  {...row}
                  leading={<RadioMark checked={checked} />}
                  checked={checked}
                  onPress={() => choose(value)}
                />
              );
            })}
          </View>
        )}
      </View>
    );
  });
}

const RadioMark = ({ checked }: { checked: boolean }): ReactNode => (
  <View
    className={`h-5 w-5 rounded-full ${checked ? "border-[6px] border-accent" : "border-2 border-muted"}`}
  />
);
