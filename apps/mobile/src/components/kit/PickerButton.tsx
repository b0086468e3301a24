import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { useSurfaces } from "./surfaces";
import { Tappable, type TappableProps } from "./Tappable";

interface PickerButtonProps extends TappableProps {
  label: string;
  /** The current choice in words, if there is one. */
  chosen: string | undefined;
  icon: IconName;
  invalid: boolean;
}

/** The closed face of a dropdown or a date picker. */
export function PickerButton({ label, chosen, icon, invalid, ...rest }: PickerButtonProps) {
  const { t } = useTranslation("common");
  const surfaces = useSurfaces();
  const value = chosen ?? t("choose");
  return (
    <Tappable
      aria-label={t("labelledValue", { label, value })}
      {...rest}
      style={[surfaces.control, invalid && surfaces.invalid]}
    >
      <Row justify="space-between">
        <AppText tone={chosen === undefined ? "muted" : "text"}>{value}</AppText>
        <Icon name={icon} tone="muted" size={18} />
      </Row>
    </Tappable>
  );
}
