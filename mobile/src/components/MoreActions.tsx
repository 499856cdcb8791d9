import { useState, type ReactNode } from "react";
import { useTranslator } from "../state/translator";
import { IconButton } from "./Button";

/** A header's button that opens a menu. `menu` is called only while that is open. */
export function MoreActions({ menu }: { menu: (close: () => void) => ReactNode }): ReactNode {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t("common.moreActions")} icon="more" onPress={() => setOpen(true)} />
      {isOpen && menu(() => setOpen(false))}
    </>
  );
}
