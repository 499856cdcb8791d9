const FORMS = ["zero", "one", "two", "few", "many", "other"];

const isText = (value) => typeof value === "string" || Object.keys(value).every((key) => FORMS.includes(key));

/** Each text of a catalog, or each set of plural forms, by its dotted key. */
export function textsOf(catalog, prefix = "") {
  const entries = Object.entries(catalog).flatMap(([name, value]) =>
    isText(value) ? [[prefix + name, value]] : [...textsOf(value, `${prefix}${name}.`)],
  );
  return new Map(entries);
}
