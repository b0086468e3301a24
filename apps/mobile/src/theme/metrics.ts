export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 6, md: 10, lg: 16, round: 999 } as const;
export const controlHeight = { primary: 56, secondary: 48, least: 44 } as const;
export const columnWidth = { form: 640, wideFrom: 768, widest: 1200 } as const;

export const TYPE_SCALE = {
  display: { size: 34, line: 40, bold: true },
  title: { size: 22, line: 28, bold: true },
  heading: { size: 17, line: 22, bold: true },
  body: { size: 15, line: 21, bold: false },
  small: { size: 13, line: 18, bold: false },
  tiny: { size: 11, line: 14, bold: false }
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;
