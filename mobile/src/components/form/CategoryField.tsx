import type { Category } from "@daybook/core";
import { saveCategory } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useBook } from "../../hooks/useBook";
import { useWrite } from "../../hooks/useWrite";
import { useTranslator } from "../../state/translator";
import { ColorDot } from "../BookMark";
import { Chip, ChipRow } from "../Chip";
import type { Choice } from "../PickerSheet";
import { useField } from "./Field";
import { Select } from "./Select";

export const categoryChoice = ({ id, name, color }: Category): Choice<string> => ({
  value: id,
  label: name,
  row: { leading: <ColorDot color={color} /> },
});

interface CategoryFieldProps {
  kind: Category["kind"];
  optional?: boolean;
  /** Categories to offer as chips, which take one tap instead of two. */
  shortlist?: Category[];
}

/** The form's `categoryId`. A missing category can be made in place. */
export function CategoryField({ kind, optional, shortlist }: CategoryFieldProps): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const write = useWrite();
  const { value, onChange, error } = useField<string | null>("categoryId", (id) =>
    id || optional ? undefined : t("errors.categoryRequired"),
  );
  const offered = book.categories.filter(
    (category) => category.id === value || (category.kind === kind && !category.archived),
  );
  const create = async (name: string): Promise<void> => {
    let id = value;
    if (await write(async (writer) => ({ id } = await saveCategory(writer, book.id, { name, kind }))))
      onChange(id);
  };
  return (
    <View className="gap-1">
      <Select<string | null>
        label={t("fields.category")}
        choices={offered.map(categoryChoice)}
        value={value}
        onChange={onChange}
        onCreate={create}
        error={error}
      />
      {shortlist && shortlist.length > 0 && (
        <ChipRow scrolls>
          {shortlist.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
