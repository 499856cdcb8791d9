import { fold, matchesSearch } from "@daybook/core";
import { useState, type ReactNode } from "react";
import { FlatList, ScrollView, View } from "react-native";
import { useTranslator } from "../state/translator";
import type { Action } from "./Button";
import { dotted, Row, type RowProps } from "./Row";
import { SearchBox } from "./SearchBox";
import type { Option } from "./Segmented";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface Choice<Value> extends Option<Value> {
  /** More to show on its row, such as a subtitle, a leading mark or an amount. */
  row?: Partial<RowProps>;
}

export interface PickerProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Offers to make what was searched for and not found. */
  onCreate?: (name: string) => void;
  /** For a list too long to hold: the caller searches, and gives only the matches as `choices`. */
  onSearch?: (text: string) => void;
  footer?: ReactNode;
}

const FITS_WITHOUT_SEARCH = 8;

/** A sheet of choices, with a search when there are many. Picking one closes it. */
export function PickerSheet<Value>({
  title,
  choices,
  value,
  onPick,
  onClose,
  onCreate,
  onSearch,
  footer,
}: PickerProps<Value>): ReactNode {
  const { t } = useTranslator();
  const [search, setSearch] = useState("");
  const name = search.trim();
  const isSearchable = Boolean(onCreate ?? onSearch) || choices.length > FITS_WITHOUT_SEARCH;
  const shown =
    onSearch || search === ""
      ? choices
      : choices.filter(({ label, row }) => matchesSearch(dotted(label, row?.subtitle), search));
  const canCreate = onCreate && name !== "" && !shown.some(({ label }) => fold(label) === fold(name));
  const pick = (choice: Choice<Value>): void => {
    onClose();
    onPick(choice.value);
  };
  const create = (): void => {
    onClose();
    onCreate?.(name);
  };

  return (
    <Sheet title={title} onClose={onClose} tall={isSearchable}>
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchBox
            label={t(onCreate ? "common.searchOrAdd" : "common.search")}
            value={search}
            onChange={(text) => (setSearch(text), onSearch?.(text))}
            onSubmit={() =>
              shown.length === 1 ? pick(shown[0]!) : shown.length === 0 && canCreate && create()
            }
            autoFocus={Boolean(onSearch)}
          />
        </View>
      )}
      <FlatList
        data={shown}
        keyExtractor={(choice) => String(choice.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        renderItem={({ item }) => (
          <Row title={item.label} {...item.row} checked={item.value === value} onPress={() => pick(item)} />
        )}
        ListFooterComponent={
          canCreate ? (
            <Row icon="add" tone="accent" title={t("common.addNamed", { name })} onPress={create} />
          ) : null
        }
        ListEmptyComponent={
          canCreate ? null : (
            <Text tone="muted" align="center" className="p-6">
              {t(name === "" && onCreate ? "common.typeToAdd" : "common.noMatches")}
            </Text>
          )
        }
      />
      {footer && <View className="border-t border-line">{footer}</View>}
    </Sheet>
  );
}

export interface MenuItem extends Action {
  hint?: string;
  destructive?: boolean;
}

/** A sheet of actions. Items that are false are left out, and choosing one closes it. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: (MenuItem | false)[];
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {items.map(
          (item) =>
            item && (
              <Row
                key={item.label}
                title={item.label}
                subtitle={item.hint}
                icon={item.icon}
                tone={item.destructive ? "negative" : "plain"}
                onPress={() => (onClose(), item.onPress())}
              />
            ),
        )}
      </ScrollView>
    </Sheet>
  );
}
