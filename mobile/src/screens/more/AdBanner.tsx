import type { ReactNode } from "react";
import { ads } from "../../api/ads";
import { usePremium } from "../../api/billing";
import { RowGroup } from "../../components/Card";
import { Badge } from "../../components/Chip";
import { Row } from "../../components/Row";
import { useTranslator } from "../../state/translator";

export function AdBanner(): ReactNode {
  const { t } = useTranslator();
  const ad = usePremium() ? null : ads.banner();
  if (!ad) return null;
  return (
    <RowGroup>
      <Row
        leading={<Badge label={t("ads.label")} />}
        title={t(ad.title)}
        subtitle={t(ad.text)}
        onPress={ad.open}
      />
    </RowGroup>
  );
}
