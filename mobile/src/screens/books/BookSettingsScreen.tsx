import { updateBook } from "@daybook/store";
import type { ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { Screen } from "../../components/layout/Screen";
import { Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useWrite } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { openBook } from "../../state/settings";
import { useTranslator } from "../../state/translator";

export function BookSettingsScreen(): ReactNode {
  const { t, day } = useTranslator();
  const [book, write, { navigate }] = [useBook(), useWrite(), useNavigator()];

  async function setArchived(archived: boolean): Promise<void> {
    const worked = await write(
      (writer) => updateBook(writer, book.id, { archived }),
      t(archived ? "common.archived" : "common.restored"),
    );
    if (worked && archived) openBook(null);
  }

  return (
    <Screen title={t("books.settings")}>
      <RowGroup>
        <Row
          icon="business"
          title={t("books.profile")}
          subtitle={t("books.profileHint")}
          onPress={() => navigate("BookProfile")}
        />
        <Row
          icon={book.closedThrough ? "lock" : "unlock"}
          title={t("books.closeBook")}
          subtitle={
            book.closedThrough
              ? t("books.closedThrough", { day: day(book.closedThrough) })
              : t("books.notClosed")
          }
          onPress={() => navigate("CloseBook")}
        />
      </RowGroup>
      {book.kind === "business" && (
        <RowGroup>
          {book.archived ? (
            <Row icon="restore" tone="plain" title={t("common.restore")} onPress={() => setArchived(false)} />
          ) : (
            <Row
              icon="archive"
              tone="plain"
              title={t("common.archive")}
              subtitle={t("books.archiveHint")}
              onPress={() => setArchived(true)}
            />
          )}
          <Row
            icon="delete"
            tone="negative"
            title={t("books.deleteBook")}
            onPress={() => navigate("DeleteBook")}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
