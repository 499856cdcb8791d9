import type { en } from "./locales/en";

/** A text that depends on `count`, in the forms that its language has. */
export type Plural = { other: string } & { [Form in "zero" | "one" | "two" | "few" | "many"]?: string };

type IsPlural<T> = T extends { one: string; other: string } ? true : false;

type Texts<T> = {
  [K in keyof T]: T[K] extends string ? string : IsPlural<T[K]> extends true ? Plural : Texts<T[K]>;
};

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string ? K : IsPlural<T[K]> extends true ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

/** Every text of one language. English gives the shape. */
export type Catalog = Texts<typeof en>;

export type TextKey = Paths<typeof en>;
