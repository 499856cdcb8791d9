import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useBook } from "../../hooks/useBook";
import { SyncBadge, SyncProgress } from "../../screens/account/SyncState";
import { BookSwitcher } from "../../screens/books/BookSwitcher";
import { useTranslator } from "../../state/translator";
import { BookMark } from "../BookMark";
import { Badge } from "../Chip";
import { Icon } from "../Icon";
import { Notice } from "../Notice";
import { Text } from "../Text";
import { Body, Page, type BodyProps } from "./Screen";

/** One of the five tabs, under the book switcher. */
export function TabScreen({ actions, ...body }: BodyProps & { actions?: ReactNode }): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const [isSwitching, setSwitching] = useState(false);
  return (
    <Page aboveTabs>
      <View className="min-h-14 w-full max-w-[760px] flex-row items-center justify-between gap-1 self-center pe-2 ps-4 pt-1">
        <View className="shrink flex-row items-center gap-2">
          <BookMark book={book} size={30} />
          <Pressable
            role="button"
            aria-label={t("books.switchFrom", { name: book.name })}
            onPress={() => setSwitching(true)}
            className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
          >
            <Text
              look="figure"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink font-extrabold web:text-[length:min(1.25rem,26px)]"
            >
              {book.name}
            </Text>
            <Icon name="open" />
          </Pressable>
          {book.sample && <Badge label={t("books.sample")} tone="accent" />}
          {book.archived && <Badge label={t("common.archived")} />}
        </View>
        <View className="flex-row items-center">
          <SyncBadge />
          {actions}
        </View>
      </View>
      <View className="w-full max-w-[760px] gap-1 self-center px-4">
        <SyncProgress />
        {book.access.readOnly && <Notice icon="lock" text={t("team.readOnly")} />}
      </View>
      <Body {...body} />
      {isSwitching && <BookSwitcher onClose={() => setSwitching(false)} />}
    </Page>
  );
}
