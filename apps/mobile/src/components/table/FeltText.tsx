import { memo, type ComponentProps } from "react";

import { AppText } from "@/components/kit";

interface FeltTextProps extends ComponentProps<typeof AppText> {
  size: number;
}

/** Text on the table. Like the cards, it grows with the table and not with the device's text size. */
export const FeltText = memo(function FeltText({ size, style, ...rest }: FeltTextProps) {
  return (
    <AppText
      numberOfLines={1}
      allowFontScaling={false}
      {...rest}
      style={[{ fontSize: size, lineHeight: size * 1.18 }, style]}
    />
  );
});
