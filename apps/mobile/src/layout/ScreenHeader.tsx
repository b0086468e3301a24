import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Column, IconButton, Row } from "@/components/kit";
import { controlHeight, space } from "@/theme";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons, at the right. */
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions
}: ScreenHeaderProps) {
  const { t } = useTranslation("common");
  return (
    <Row gap="none" style={[HEADER, { paddingLeft: onBack ? space.xs : space.lg }]}>
      {onBack && <IconButton icon="back" label={t("back")} onPress={onBack} />}
      <Column gap="none" fill>
        <AppText variant={onBack ? "heading" : "title"} role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
});

const HEADER = { minHeight: controlHeight.primary, paddingRight: space.xs, paddingVertical: space.xs };
