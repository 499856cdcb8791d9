import type { Book } from "@daybook/core";
import type { ReactNode } from "react";
import { Image, Text, View } from "react-native";

export const initialOf = (name: string): string => (Array.from(name.trim())[0] ?? "").toUpperCase();

/** A book's logo, or its initial on its colour. */
export function BookMark({
  book,
  size = 36,
}: {
  book: Pick<Book, "name" | "color" | "logo">;
  size?: number;
}): ReactNode {
  const box = { width: size, height: size, borderRadius: size / 4 };
  if (book.logo)
    return (
      <Image
        aria-hidden
        source={{ uri: book.logo }}
        resizeMode="contain"
        style={[box, { backgroundColor: "white" }]}
      />
    );
  return (
    <View aria-hidden className="items-center justify-center" style={[box, { backgroundColor: book.color }]}>
      <Text allowFontScaling={false} className="font-extrabold text-bar" style={{ fontSize: size / 2 }}>
        {initialOf(book.name)}
      </Text>
    </View>
  );
}

export const ColorDot = ({ color }: { color: string }): ReactNode => (
  <View className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />
);
