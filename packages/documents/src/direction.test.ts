import { expect, test } from "vitest";
import { directionOfText, dotted, isolated } from "./direction";

test.each([
  ["a phone number", "+20 100 555 0142", "rtl", "ltr"],
  ["an English note that names an Arabic shop", "Order for مخبز الندى, urgent", "rtl", "ltr"],
  ["an Arabic note", "طلب 25 (urgent)", "ltr", "rtl"],
  ["an Urdu sentence that starts with a Latin name", `${isolated("Corner Bakery", "rtl")} کو`, "rtl", "rtl"],
  ["a row of Latin names", dotted(["Ana", "INV-7"], "rtl"), "rtl", "rtl"],
  ["a row that starts with an Arabic name", dotted(["مخبز", "7"], "ltr"), "ltr", "ltr"],
])("%s (%s) on a page that runs %s runs %s", (_, text, page, direction) => {
  expect(directionOfText(text, page)).toBe(direction);
});
