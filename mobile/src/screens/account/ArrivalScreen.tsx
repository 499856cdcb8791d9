import { Refusal } from "@daybook/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { View } from "react-native";
import { countUnsent, leaveAccount } from "../../api/account";
import { booksToUpload, settleIn, uploadBooks } from "../../api/arrival";
import { syncNow, syncSoon, useSyncStatus } from "../../api/sync";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { ProgressBar } from "../../components/Figure";
import { Body, Header, Page } from "../../components/layout/Screen";
import { Loaded, Spinner } from "../../components/Loaded";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useFileJob } from "../../hooks/useFileJob";
import { useStore } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { useSettings } from "../../state/settings";
import { useTranslator } from "../../state/translator";
import { SyncProgress } from "./SyncState";

function Fetching({ failure }: { failure: string | null | undefined }): ReactNode {
  const { t, explain } = useTranslator();
  const { userId } = useStore();
  const retry = useTask(syncNow);
  const cancel = useTask(async () => leaveAccount({ erase: (await countUnsent(userId!)) === 0 }));
  return (
    <>
      <Text look="heading">{t("account.fetching")}</Text>
      <SyncProgress />
      {failure ? (
        <>
          <Notice tone="negative" text={explain(new Refusal(failure))} />
          <Button label={t("common.tryAgain")} {...retry} />
        </>
      ) : (
        <View>
          <Spinner />
        </View>
      )}
      <Button label={t("common.cancel")} variant="quiet" {...cancel} />
    </>
  );
}

function UploadChoice({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslator();
  const store = useStore();
  const { progress, failure, run } = useFileJob();
  const isUploading = progress !== null;
  const upload = (): void =>
    run(async (report) => {
      await report(0);
      await uploadBooks(store, report);
      await settleIn(store);
    });
  const keep = useTask(() => settleIn(store));
  const hasChoice = names.length > 0;
  const goOn = useEffectEvent(keep.onPress);
  useEffect(() => void (hasChoice || goOn()), [hasChoice]);

  if (!hasChoice) return <Button label={t("common.next")} variant="quiet" {...keep} />;
  return (
    <>
      <RowGroup title={t("account.onThisDevice")}>
        {names.map((name, i) => (
          <Row key={i} icon="book" title={name} />
        ))}
      </RowGroup>
      <Button
        label={t("account.upload")}
        icon="cloud"
        disabled={keep.busy}
        busy={isUploading}
        onPress={upload}
      />
      {isUploading && <ProgressBar label={t("account.upload")} fraction={progress} />}
      {failure && <Notice tone="negative" text={failure} />}
      <Text look="small" tone="muted">
        {t("account.uploadHint")}
      </Text>
      <Button label={t("account.keepSeparate")} variant="secondary" disabled={isUploading} {...keep} />
      <Text look="small" tone="muted">
        {t("account.keepSeparateHint")}
      </Text>
    </>
  );
}

/** True once a whole sync has ended since the screen opened. An earlier one says nothing of what the account holds now. */
function useHasCaughtUp(lastSyncAt: string | null | undefined): boolean {
  const [openedAt] = useState(() => new Date().toISOString());
  useEffect(syncSoon, []);
  return Boolean(lastSyncAt && lastSyncAt >= openedAt);
}

/** Between a sign-in and Home: fetches the account's books, then asks about those that were open before. */
export function ArrivalScreen(): ReactNode {
  const email = useSettings(({ account }) => account?.email ?? "");
  const status = useSyncStatus();
  const hasCaughtUp = useHasCaughtUp(status?.lastSyncAt);
  const books = useQuery({ queryKey: ["booksToUpload"], queryFn: booksToUpload, staleTime: "static" });
  return (
    <Page>
      <View role="main" className="flex-1">
        <Header title={email} bookless />
        <Body>
          {hasCaughtUp ? (
            <Loaded query={books}>{(names) => <UploadChoice names={names} />}</Loaded>
          ) : (
            <Fetching failure={status?.failure} />
          )}
        </Body>
      </View>
    </Page>
  );
}
