import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { IconDisc } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { ColumnList } from "./ColumnList";
import { KIND_NAMES, kindsAllowed } from "./kinds";
import { Questions } from "./Questions";
import { SettingRow } from "./SettingRow";
import { formatSettings, layoutSettings, type Setting } from "./settings";
import type { Source, SourceControls } from "./useSource";

interface ColumnsStepProps {
  source: Source;
  controls: SourceControls;
  onNext: () => void;
}

export function ColumnsStep({ source, controls, onNext }: ColumnsStepProps): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { access } = useBook();
  const { reading } = source;
  const { mapping, questions, missing } = reading;
  const formats = formatSettings(source, controls, translator);
  const kind: Setting = {
    label: t("imports.contents"),
    value: mapping.kind,
    choices: [...new Set([...kindsAllowed(access), mapping.kind])].map((value) => ({
      value,
      label: t(KIND_NAMES[value]),
      row: { subtitle: t(`imports.holds.${value}`) },
    })),
    choose: (kind) => controls.choose({ kind }),
  };
  const isUnsure = questions.includes("columns") && missing.length === 0;
  const confirmColumns = {
    label: t("imports.columnsRight"),
    onPress: () => controls.choose({ columns: mapping.columns }),
  };

  const footer = (
    <>
      {controls.job.failure && <Notice tone="negative" text={controls.job.failure} />}
      {questions.length > 0 && (
        <Text look="small" tone="muted" align="center">
          {t(missing.length > 0 ? "imports.chooseNeeded" : "imports.answerFirst")}
        </Text>
      )}
      <Button label={t("imports.preview")} disabled={questions.length > 0} onPress={onNext} />
    </>
  );
  return (
    <Screen title={t("imports.checkColumns")} footer={footer}>
      <RowGroup>
        <Row
          leading={<IconDisc name="sheet" tone="accent" />}
          title={source.name}
          subtitle={t("imports.rows", { count: reading.records.length })}
        />
        {[kind, ...layoutSettings(source, controls, translator)].map((setting) => (
          <SettingRow key={setting.label} setting={setting} />
        ))}
      </RowGroup>
      <Questions reading={reading} settings={formats} />
      {isUnsure && <Notice tone="accent" text={t("imports.ask.columns")} action={confirmColumns} />}
      <ColumnList reading={reading} onChange={(columns) => controls.choose({ columns })} />
      <RowGroup title={t("imports.formats")}>
        {Object.entries(formats).map(([question, setting]) =>
          questions.some((open) => open === question) ? null : (
            <SettingRow key={question} setting={setting} />
          ),
        )}
      </RowGroup>
    </Screen>
  );
}
