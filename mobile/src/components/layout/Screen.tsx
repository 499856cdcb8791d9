import { useIsFocused, useNavigation } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BooksContext } from "../../hooks/useBook";
import { AboveKeyboard, useFollowFocus } from "../../platform/keyboard";
import { useEscapeKey } from "../../platform/window";
import { useTranslator } from "../../state/translator";
import { BookMark } from "../BookMark";
import { FloatingButton, IconButton, type Action } from "../Button";
import { Text } from "../Text";

export interface BodyProps {
  /** Off for a screen that holds a list of its own. */
  scrolls?: boolean;
  /** The main action, as a floating button. */
  add?: Action | false;
  /** Stays below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const COLUMN = "w-full max-w-[760px] self-center";

/** What lies under a header: a column that scrolls, and stays clear of the keyboard and the floating button. */
export function Body({ scrolls = true, add, footer, children }: BodyProps): ReactNode {
  const followFocus = useFollowFocus();
  return (
    <AboveKeyboard>
      <View className="flex-1">
        {scrolls ? (
          <ScrollView
            {...followFocus}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="web:outline-none"
            contentContainerClassName={`${COLUMN} grow gap-3 p-4 ${add ? "pb-24" : "pb-8"}`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`${COLUMN} flex-1`}>{children}</View>
        )}
        {add && <FloatingButton {...add} />}
      </View>
      {footer && (
        <View className="border-t border-line bg-page">
          <View className={`${COLUMN} gap-2 px-4 py-3`}>{footer}</View>
        </View>
      )}
    </AboveKeyboard>
  );
}

interface HeaderProps {
  title: string;
  /** Leaves out the open book's name, on a screen that is not about it. */
  bookless?: boolean;
  start?: ReactNode;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  centered?: boolean;
}

export function Header({ title, bookless, start, actions, centered }: HeaderProps): ReactNode {
  const book = use(BooksContext)?.open;
  return (
    <View className="border-b border-line">
      <View className={`${COLUMN} min-h-14 flex-row items-center gap-1 px-1`}>
        {start ?? <View className="w-2" />}
        <View className={`flex-1 py-1 ${centered ? "items-center" : "items-start"}`}>
          <Text
            role="heading"
            aria-level={1}
            look="heading"
            align={centered ? "center" : "start"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="max-w-full web:text-[length:min(1.0625rem,22px)] web:leading-[1.35]"
          >
            {title}
          </Text>
          {book && !bookless && (
            <View className="max-w-full flex-row items-center gap-1.5">
              <BookMark book={book} size={14} />
              <Text look="small" tone="muted" numberOfLines={1} className="shrink">
                {book.name}
              </Text>
            </View>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

/** The page's ground, clear of the status bar and the home bar. */
export function Page({ aboveTabs, children }: { aboveTabs?: boolean; children: ReactNode }): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingBottom: aboveTabs ? 0 : bottom,
        // The same on both sides, since a phone swaps left and right in a right-to-left language.
        paddingHorizontal: Math.max(left, right),
      }}
    >
      {children}
    </View>
  );
}

export type ScreenProps = HeaderProps & BodyProps;

/** A screen above the tabs, with a way back. */
export function Screen({ title, bookless, start, actions, centered, ...body }: ScreenProps): ReactNode {
  const { t } = useTranslator();
  const { goBack } = useNavigation();
  useEscapeKey(useIsFocused() ? goBack : null);
  const back = <IconButton label={t("common.back")} icon="back" onPress={goBack} />;
  return (
    <Page>
      <Header title={title} bookless={bookless} start={start ?? back} actions={actions} centered={centered} />
      <Body {...body} />
    </Page>
  );
}
