import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps, ReactNode } from "react";
import { Text, View } from "react-native";
import { useTranslator } from "../state/translator";
import type { Tone } from "../theme";
import { TEXT_TONES, type TextTone } from "./Text";

const GLYPHS = {
  home: "home",
  transactions: "repeat",
  parties: "users",
  reports: "pie-chart",
  more: "more-horizontal",
  add: "plus",
  back: "arrow-left",
  previous: "chevron-left",
  next: "chevron-right",
  open: "chevron-down",
  close: "x",
  check: "check",
  search: "search",
  filter: "sliders",
  sort: "bar-chart-2",
  edit: "edit-2",
  delete: "trash-2",
  duplicate: "copy",
  move: "corner-up-right",
  archive: "archive",
  restore: "rotate-ccw",
  merge: "git-merge",
  moneyIn: "arrow-down-left",
  moneyOut: "arrow-up-right",
  payment: "check-circle",
  discount: "percent",
  writeOff: "slash",
  book: "book-open",
  business: "briefcase",
  allBooks: "layers",
  person: "user",
  addPerson: "user-plus",
  category: "tag",
  calendar: "calendar",
  clock: "clock",
  trend: "trending-up",
  sample: "coffee",
  picture: "image",
  call: "phone",
  message: "message-circle",
  sms: "message-square",
  email: "mail",
  reminder: "bell",
  share: "share-2",
  document: "file-text",
  sheet: "grid",
  import: "upload",
  export: "download",
  backup: "hard-drive",
  print: "printer",
  loan: "credit-card",
  bill: "file",
  budget: "bar-chart",
  goal: "target",
  settings: "settings",
  language: "globe",
  theme: "moon",
  currency: "dollar-sign",
  premium: "star",
  lock: "lock",
  unlock: "unlock",
  key: "key",
  biometrics: "smile",
  backspace: "delete",
  sync: "refresh-cw",
  cloud: "cloud",
  offline: "cloud-off",
  server: "server",
  signIn: "log-in",
  signOut: "log-out",
  activity: "activity",
  info: "info",
  warning: "alert-triangle",
  window: "monitor",
} satisfies Record<string, ComponentProps<typeof Feather>["name"]>;

export type IconName = keyof typeof GLYPHS;

const MIRRORED: Partial<Record<IconName, ComponentProps<typeof Feather>["name"]>> = {
  back: "arrow-right",
  previous: "chevron-right",
  next: "chevron-left",
};

/** The pale ground that goes with each tone. */
export const WASHES: Record<Tone, string> = {
  plain: "bg-well",
  muted: "bg-well",
  accent: "bg-accent-wash",
  positive: "bg-positive-wash",
  negative: "bg-negative-wash",
};

/** The app loads this before it draws anything. */
export const ICON_FONT = Feather.font;

const FAMILY = Feather.getFontFamily();

/** One character of the icon font. Feather's own component asks after its font each time, which slows a list. */
export function Icon({
  name,
  tone = "muted",
  size = 18,
}: {
  name: IconName;
  tone?: TextTone;
  size?: number;
}): ReactNode {
  const isRtl = useTranslator(({ direction }) => direction === "rtl");
  const glyph = Feather.glyphMap[(isRtl && MIRRORED[name]) || GLYPHS[name]];
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      className={TEXT_TONES[tone]}
      style={{ fontFamily: FAMILY, fontSize: size }}
    >
      {String.fromCodePoint(Number(glyph))}
    </Text>
  );
}

/** The round icon that starts a list row. */
export function IconDisc({
  name,
  tone = "plain",
  large,
}: {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}): ReactNode {
  return (
    <View
      className={`${large ? "h-16 w-16" : "h-9 w-9"} items-center justify-center rounded-full ${WASHES[tone]}`}
    >
      <Icon name={name} tone={tone} size={large ? 28 : 17} />
    </View>
  );
}
