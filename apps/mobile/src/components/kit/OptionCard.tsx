import { space } from "@/theme";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { useSurfaces } from "./surfaces";

interface OptionCardProps extends ListRowProps {
  /** Given, the card is one of several choices; left out, it leads somewhere. */
  selected?: boolean;
}

export function OptionCard({ selected, style, ...rest }: OptionCardProps) {
  const surfaces = useSurfaces();
  const choice: Partial<ListRowProps> = {
    role: "radio",
    "aria-checked": selected,
    trailing: selected ? <Icon name="check" tone="accentText" /> : null
  };
  return (
    <ListRow
      {...(selected !== undefined && choice)}
      {...rest}
      style={[surfaces.panel, { paddingVertical: space.md }, selected && surfaces.chosen, style]}
    />
  );
}
