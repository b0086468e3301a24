import type { ReactNode } from "react";

import { space, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Tappable, type TappableProps } from "./Tappable";

export interface ListRowProps extends TappableProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A chevron unless given; null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, tone, leading, trailing, style, ...rest }: ListRowProps) {
  return (
    <Tappable {...rest} style={[{ paddingVertical: space.sm }, style]}>
      <Row gap="md">
        {icon ? <Icon name={icon} tone={tone ?? "accentText"} /> : leading}
        <Column gap="none" fill>
          <AppText bold tone={tone}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="small" tone="muted">
              {detail}
            </AppText>
          )}
        </Column>
        {trailing === undefined ? <Icon name="forward" tone="muted" size={18} /> : trailing}
      </Row>
    </Tappable>
  );
}
