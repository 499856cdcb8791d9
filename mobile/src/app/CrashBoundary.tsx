import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { EmptyState } from "../components/EmptyState";
import { useTranslator } from "../state/translator";

interface Props {
  /** Leaves the screen that crashed. */
  onBack?: () => void;
  children: ReactNode;
}

export function CrashBoundary({ onBack, children }: Props): ReactNode {
  const { t } = useTranslator();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          icon="warning"
          title={t("app.crashTitle")}
          hint={t("app.crashHint")}
          action={{
            label: t(onBack ? "common.back" : "common.tryAgain"),
            onPress: onBack ?? (() => resetErrorBoundary()),
          }}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
