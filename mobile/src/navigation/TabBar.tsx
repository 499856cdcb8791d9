import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { Logo } from "../components/Logo";
import { Text } from "../components/Text";
import { useBook } from "../hooks/useBook";
import { useTranslator } from "../state/translator";
import type { TabName } from "./routes";
import { tabsOf } from "./tabs";

interface TabBarProps {
  active: string | undefined;
  onOpen: (tab: TabName) => void;
  /** The sidebar of a wide window. */
  vertical?: boolean;
}

/** Dark in both themes. */
export function TabBar({ active, onOpen, vertical }: TabBarProps): ReactNode {
  const { t } = useTranslator();
  const { top, bottom } = useSafeAreaInsets();
  const tabs = tabsOf(useBook());
  return (
    <View
      className={`border-bar-raised bg-bar ${vertical ? "w-60 border-e px-3" : "border-t"}`}
      style={{ paddingTop: vertical ? top : 0, paddingBottom: bottom }}
    >
      {vertical && (
        <View className="flex-row items-center gap-3 px-3 py-6">
          <Logo size={30} />
          <Text look="figure" tone="onBar">
            {t("app.name")}
          </Text>
        </View>
      )}
      <View role="tablist" className={vertical ? "gap-1" : "flex-row"}>
        {tabs.map(({ name, label, icon }) => {
          const isActive = name === active;
          const tone = isActive ? "barAccent" : "onBarMuted";
          const layout = vertical
            ? `min-h-11 flex-row gap-3 rounded-lg px-3 ${isActive ? "bg-bar-raised" : ""}`
            : "min-h-14 min-w-11 shrink grow justify-center gap-0.5 px-1";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => onOpen(name)}
              className={`items-center active:opacity-60 ${layout}`}
            >
              <Icon name={icon} tone={tone} size={21} />
              <Text
                look={vertical ? "strong" : "tiny"}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className={
                  vertical ? "shrink" : "max-w-full web:text-[length:min(0.6875rem,13px)] web:leading-[1.4]"
                }
              >
                {t(label)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
