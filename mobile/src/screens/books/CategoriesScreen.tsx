import { PALETTE, type Category } from "@daybook/core";
import { saveCategory } from "@daybook/store";
import type { ReactNode } from "react";
import { ColorDot } from "../../components/BookMark";
import { RowGroup } from "../../components/Card";
import { ColorField, SegmentedField, ToggleField } from "../../components/form/ChoiceFields";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useFormOf } from "../../components/form/Form";
import { Icon } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { Row } from "../../components/Row";
import { optionsOf } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";

const KINDS = ["expense", "income"] as const;

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslator();
  const [{ categories }, { navigate }] = [useBook(), useNavigator()];
  const rowsOf = (belongs: (category: Category) => boolean): ReactNode =>
    categories
      .filter(belongs)
      .map(({ id, name, color }) => (
        <Row
          key={id}
          title={name}
          leading={<ColorDot color={color} />}
          trailing={<Icon name="next" />}
          onPress={() => navigate("Category", { id })}
        />
      ));
  return (
    <Screen
      title={t("categories.title")}
      add={{ label: t("categories.add"), onPress: () => navigate("Category", {}) }}
    >
      {KINDS.map((kind) => (
        <RowGroup key={kind} title={t(`types.${kind}`)}>
          {rowsOf((category) => category.kind === kind && !category.archived)}
        </RowGroup>
      ))}
      <RowGroup title={t("common.archived")}>{rowsOf((category) => category.archived)}</RowGroup>
    </Screen>
  );
}

export function CategoryScreen({ id }: { id?: string }): ReactNode {
  const { t } = useTranslator();
  const [book, store] = [useBook(), useStore()];
  const stored = book.category(id ?? null);
  const {
    name = "",
    kind = "expense",
    color = PALETTE[book.categories.length % PALETTE.length],
    archived = false,
  } = stored ?? {};
  const form = useFormOf({ name, kind, color, archived }, Boolean(stored));
  return (
    <FormScreen
      title={t(stored ? "categories.edit" : "categories.add")}
      form={form}
      onSave={async (values) =>
        void (await store.write((writer) =>
          saveCategory(writer, book.id, stored ? { ...values, id } : values),
        ))
      }
    >
      {!stored && (
        <SegmentedField
          name="kind"
          label={t("fields.type")}
          unlabelled
          options={optionsOf(KINDS, (value) => t(`types.${value}`))}
        />
      )}
      <TextField name="name" label={t("fields.name")} autoFocus={!stored} />
      <ColorField name="color" label={t("common.color")} />
      {stored && (
        <ToggleField name="archived" label={t("common.archived")} hint={t("categories.archiveHint")} />
      )}
    </FormScreen>
  );
}
