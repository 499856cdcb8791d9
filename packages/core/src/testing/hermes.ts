// Takes away what Hermes, the phones' engine, lacks, so that the tests fail where a phone would.
const format = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, "format").get;
Object.defineProperty(Intl.NumberFormat.prototype, "format", {
  get() {
    const formatNumber = format.call(this);
    return (value) => {
      if (typeof value === "bigint") throw new TypeError("Hermes cannot format a bigint");
      return formatNumber(value);
    };
  },
});
delete Intl.NumberFormat.prototype.formatToParts;
for (const name of ["PluralRules", "DisplayNames", "ListFormat", "RelativeTimeFormat", "Segmenter"])
  delete Intl[name];
