import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import { useTranslator } from "../state/translator";
import { useColors } from "../theme";
import { IconButton } from "./Button";
import { Icon } from "./Icon";

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, onSubmit, autoFocus }: SearchBoxProps): ReactNode {
  const { t } = useTranslator();
  return (
    <View className="flex-row items-center gap-2 rounded-lg border border-edge bg-card ps-3 web:focus-within:border-accent">
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={120}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 text-base text-ink web:outline-none web:rtl:text-right"
      />
      {value !== "" && (
        <IconButton label={t("common.clearSearch")} icon="close" tone="muted" onPress={() => onChange("")} />
      )}
    </View>
  );
}
