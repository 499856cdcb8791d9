import type { Translator } from "@daybook/i18n";
import type { SyncStatus } from "@daybook/store/sync";
import { useEffect, type ReactNode } from "react";
import { Pressable } from "react-native";
import { useIsSignedIn, useSession } from "../../api/client";
import { useSyncStatus } from "../../api/sync";
import { ProgressBar } from "../../components/Figure";
import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import type { Tone } from "../../theme";

interface SyncWord {
  label: string;
  icon: IconName;
  tone: Tone;
}

function wordFor({ state, pending, failure }: SyncStatus, { t }: Translator): SyncWord {
  if (state === "synced") return { label: t("sync.synced"), icon: "cloud", tone: "muted" };
  if (state === "offline") return { label: t("sync.offline"), icon: "offline", tone: "accent" };
  if (state !== "pending") return { label: t("sync.syncing"), icon: "sync", tone: "muted" };
  return {
    label: t("sync.pending", { number: pending }),
    icon: failure ? "offline" : "sync",
    tone: "accent",
  };
}

/** The state of the sync in a word or two. Null for a guest. */
export function useSyncWord(): SyncWord | null {
  const [translator, status, isSignedIn] = [useTranslator(), useSyncStatus(), useIsSignedIn()];
  if (!status) return null;
  if (isSignedIn) return wordFor(status, translator);
  return { label: translator.t("sync.signedOut"), icon: "offline", tone: "negative" };
}

/** Sessions that the server has ended, of which the user has been told. Every tab would otherwise tell them. */
const told = new WeakSet<object>();

/** Opens the sign-in form, once, when the server stops taking this device's tokens. */
function useReturnToSignIn(): void {
  const [{ session }, { navigate }] = [useSession(), useNavigator()];
  useEffect(() => {
    if (!session?.needsSignIn || told.has(session)) return;
    told.add(session);
    navigate("SignIn");
  }, [session, navigate]);
}

/** In the header of every tab. Refused changes go before all else, since they need the user. */
export function SyncBadge(): ReactNode {
  const { t } = useTranslator();
  const [word, notSaved, { navigate }] = [useSyncWord(), useSyncStatus()?.notSaved, useNavigator()];
  useReturnToSignIn();
  if (!word) return null;
  const { label, icon, tone }: SyncWord = notSaved
    ? { label: t("notSaved.title"), icon: "warning", tone: "negative" }
    : word;
  return (
    <Pressable
      role="button"
      onPress={() => navigate(notSaved ? "NotSaved" : "Account")}
      className="min-h-11 min-w-11 max-w-24 items-center justify-center px-2 active:opacity-60"
    >
      <Icon name={icon} tone={tone} size={16} />
      <Text look="tiny" tone={tone} align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Shown while a transfer takes more than one request. */
export function SyncProgress(): ReactNode {
  const { t, percent } = useTranslator();
  const progress = useSyncStatus()?.progress;
  if (!progress) return null;
  const fraction = progress.done / progress.total;
  const label = t(`sync.${progress.direction}`, { percent: percent(Math.floor(fraction * 100) / 100) });
  return (
    <>
      <Text look="small" tone="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
