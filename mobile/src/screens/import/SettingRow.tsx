import { useState, type ReactNode } from "react";
import { Icon } from "../../components/Icon";
import { PickerSheet } from "../../components/PickerSheet";
import { Row, type RowProps } from "../../components/Row";
import type { Setting } from "./settings";

export function SettingRow({ setting, ...row }: { setting: Setting } & Partial<RowProps>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { label, value, choices, choose } = setting;
  return (
    <>
      <Row
        title={label}
        value={choices.find((choice) => choice.value === value)?.label}
        valueTone="muted"
        trailing={<Icon name="open" />}
        onPress={() => setOpen(true)}
        {...row}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          choices={choices}
          value={value}
          onPick={(picked) => choose(picked as never)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
