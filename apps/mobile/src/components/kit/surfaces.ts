import { controlHeight, corner, space, themedStyles } from "@/theme";

export const useSurfaces = themedStyles((palette) => {
  const bordered = { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card };
  return {
    panel: { ...bordered, borderRadius: corner.lg, padding: space.lg },
    control: {
      ...bordered,
      borderRadius: corner.md,
      minHeight: controlHeight.secondary,
      paddingHorizontal: space.md
    },
    chosen: { borderColor: palette.accentText, backgroundColor: palette.accentWash },
    invalid: { borderColor: palette.danger }
  };
});
