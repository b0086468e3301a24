import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { space, usePalette } from "@/theme";

import { AppText } from "./AppText";
import { Column } from "./Flex";

export function Spinner({ message }: { message?: string }) {
  const { t } = useTranslation("common");
  return (
    <Column align="center" justify="center" style={{ flexGrow: 1, padding: space.lg }}>
      <ActivityIndicator aria-label={message ?? t("loading")} color={usePalette().accentText} />
      {message !== undefined && (
        <AppText tone="muted" centered>
          {message}
        </AppText>
      )}
    </Column>
  );
}
