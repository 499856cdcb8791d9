import { RIGHTS, type Member } from "@daybook/core";
import { listMembers } from "@daybook/store/sync";
import type { ReactNode } from "react";
import { usePremium } from "../../api/billing";
import { useIsSignedIn } from "../../api/client";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { Badge } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { IconDisc } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { Notice } from "../../components/Notice";
import { dotted, Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useRead, type Query } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { SignInFirst } from "../account/AccountScreen";

/** The open book's staff and open invites, as of the last sync. */
export function useStaff(): Query<Member[]> {
  const { id } = useBook();
  return useRead([], async (db) =>
    (await listMembers(db, id)).filter(({ role, status }) => role === "staff" && status !== "removed"),
  );
}

function MemberRow({ member: { id, email, perms, status, expiresAt } }: { member: Member }): ReactNode {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  const rights = RIGHTS.filter((right) => perms[right]).map((right) => t(`team.rights.${right}`));
  const hasExpired = expiresAt !== null && expiresAt < new Date().toISOString();
  return (
    <Row
      leading={<IconDisc name="person" />}
      title={email}
      subtitle={dotted(...rights) || t("team.noRights")}
      badge={
        status === "invited" && (
          <Badge label={t(hasExpired ? "team.expired" : "team.invited")} tone="accent" />
        )
      }
      onPress={() => navigate("Member", { id })}
    />
  );
}

function Team({ staff }: { staff: Member[] }): ReactNode {
  const { t } = useTranslator();
  const [isPremium, { navigate }] = [usePremium(), useNavigator()];
  const next = isPremium
    ? { label: t("team.invite"), onPress: () => navigate("Invite") }
    : { label: t("premium.get"), onPress: () => navigate("Premium") };
  if (staff.length === 0) {
    const hint = t(isPremium ? "premium.staff" : "errors.premiumNeeded");
    return <EmptyState icon="parties" title={t("team.empty")} hint={hint} action={next} />;
  }
  return (
    <>
      {!isPremium && <Notice tone="accent" text={t("team.lapsed")} />}
      <RowGroup>
        {staff.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      <Button {...next} />
    </>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslator();
  const [isSignedIn, query] = [useIsSignedIn(), useStaff()];
  return (
    <Screen title={t("team.title")}>
      {isSignedIn ? (
        <Loaded query={query}>{(staff) => <Team staff={staff} />}</Loaded>
      ) : (
        <SignInFirst hint={t("team.needsAccount")} />
      )}
    </Screen>
  );
}
