import type { Report, ReportRow } from "@daybook/documents";
import { directionOf } from "@daybook/i18n";
import type { ReactElement, ReactNode } from "react";
import { Image, View } from "react-native";
import { List } from "../../components/List";
import { Text } from "../../components/Text";
import { directionProps } from "../../platform/direction";
import { useTranslator } from "../../state/translator";

/** A strip of the sheet of paper, in the direction of the report's language. */
function Strip({
  report,
  className,
  children,
}: {
  report: Report;
  className: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View {...directionProps(directionOf(report.language))}>
      <View className={`mx-4 border-x border-line bg-card px-4 ${className}`}>{children}</View>
    </View>
  );
}

function Pair({ label, text, remark }: Report["facts"][0]): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      <Text look="small" tone="muted" className="shrink grow">
        {remark ? `${label} · ${remark}` : label}
      </Text>
      <Text look="small" tabular>
        {text}
      </Text>
    </View>
  );
}

function Head({ report }: { report: Report }): ReactNode {
  const { issuer, recipient, summary, columns } = report;
  const result = summary.at(-1)!;
  return (
    <Strip report={report} className="mt-1 gap-4 rounded-t-xl border-t pt-4">
      <View className="flex-row items-center gap-3">
        {issuer.logo && (
          <Image
            aria-hidden
            source={{ uri: issuer.logo }}
            resizeMode="contain"
            style={{ width: 44, height: 44 }}
          />
        )}
        <View className="flex-1 items-start">
          <Text role="heading" aria-level={2} look="heading">
            {report.title}
          </Text>
          <Text look="small" tone="muted">
            {issuer.name}
          </Text>
        </View>
      </View>
      <View className="gap-1">
        {recipient && <Pair label={recipient.label} text={recipient.name} />}
        <Pair {...report.facts[0]!} />
      </View>
      <View className="gap-1 rounded-lg bg-accent-wash p-3">
        {summary.slice(0, -1).map((fact) => (
          <Pair key={fact.label} {...fact} />
        ))}
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 pt-1">
          <Text look="label" className="shrink grow">
            {result.label}
          </Text>
          <Text look="figure" tabular>
            {result.text}
          </Text>
        </View>
      </View>
      <View className="flex-row justify-between border-b border-ink pb-1">
        {[columns.find(({ type }) => type === "details")!, columns.at(-1)!].map(({ title }) => (
          <Text key={title} look="tiny" tone="muted">
            {title}
          </Text>
        ))}
      </View>
    </Strip>
  );
}

/** A phone has no room for every column, so those between the details and the last go on a line below. */
function Line({ report, row: { cells, style } }: { report: Report; row: ReportRow }): ReactNode {
  const { columns } = report;
  const details = cells[columns.findIndex(({ type }) => type === "details")];
  const last = cells[columns.length - 1];
  const others = columns.slice(0, -1).flatMap(({ title, type }, i) => {
    const text = cells[i]?.text;
    return !text || text === "–" || type === "details" ? [] : [{ title: i > 0 && `${title}:`, text, type }];
  });
  const look = style === "line" || style === "message" ? "small" : "label";
  return (
    <Strip report={report} className="">
      <View className={`border-b border-line pb-2 ${style === "heading" ? "pt-4" : "pt-2"}`}>
        <View className="flex-row gap-3">
          <View className="flex-1 items-start">
            <Text look={look} tone={style === "message" ? "muted" : "plain"} className="max-w-full">
              {details?.text}
            </Text>
            {details?.remark ? (
              <Text look="small" tone="muted" className="max-w-full">
                {details.remark}
              </Text>
            ) : null}
          </View>
          <View className="items-end">
            <Text look="label" tabular>
              {last?.text}
            </Text>
            {last?.remark && (
              <Text look="tiny" tone="muted">
                {last.remark}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          {others.map(({ title, text, type }, i) => (
            <View key={i} className="max-w-full flex-row flex-wrap gap-x-1">
              {title && (
                <Text look="small" tone="muted">
                  {title}
                </Text>
              )}
              <Text look="small" tone={type === "figure" ? "plain" : "muted"} tabular>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Strip>
  );
}

function Tail({ report }: { report: Report }): ReactNode {
  const { ageing, payment } = report;
  return (
    <Strip report={report} className="mb-4 gap-4 rounded-b-xl border-b py-4">
      {ageing && (
        <View className="gap-1">
          <Text look="label" className="self-start">
            {ageing.title}
          </Text>
          {ageing.buckets.map((bucket) => (
            <Pair key={bucket.label} {...bucket} />
          ))}
        </View>
      )}
      {payment && (
        <View className="items-start gap-1">
          <Text look="label">{payment.title}</Text>
          <Text look="small" tone="muted" className="max-w-full">
            {[payment.instructions, payment.link].filter(Boolean).join("\n")}
          </Text>
        </View>
      )}
    </Strip>
  );
}

/** What the PDF will say, set for a small screen, under the `controls` that change it. */
export function ReportPreview({
  report,
  controls,
  onMore,
}: {
  report: Report | undefined;
  controls: ReactElement;
  /** Given while the report has only its first rows, and called when the reader nears the last. */
  onMore: (() => void) | undefined;
}): ReactNode {
  const { t } = useTranslator();
  return (
    <List
      aria-label={t("statements.preview")}
      data={report?.rows ?? []}
      onEndReached={onMore}
      onEndReachedThreshold={1.5}
      renderItem={({ item }) => <Line report={report!} row={item} />}
      ListHeaderComponent={
        <>
          <View className="gap-2 px-4 pb-2 pt-4">{controls}</View>
          {report && <Head report={report} />}
        </>
      }
      ListFooterComponent={report && !onMore ? <Tail report={report} /> : null}
    />
  );
}
