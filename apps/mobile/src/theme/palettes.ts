const dark = {
  page: "#0f172a",
  card: "#1e293b",
  sheet: "#020617",
  scrim: "rgba(2, 6, 23, 0.7)",
  border: "#475569",
  text: "#e5e7eb",
  muted: "#9ca3af",
  accent: "#adff2f",
  onAccent: "#020617",
  /** The accent as text or an outline, where a light theme needs it darker than as a fill. */
  accentText: "#adff2f",
  accentWash: "#22331f",
  positive: "#4ade80",
  warning: "#fbbf24",
  danger: "#fb8585",
  felt: "#12343b",
  rail: "#334155",
  cardFace: "#f8fafc",
  cardBack: "#3b5278",
  cardEdge: "#94a3b8",
  feltLine: "#24545c",
  gridCell: "#1e293b",
  spades: "#0f172a",
  hearts: "#c81e1e",
  diamonds: "#1d4ed8",
  clubs: "#166534"
};

export type Palette = Readonly<typeof dark>;

const light: Palette = {
  ...dark,
  page: "#f8fafc",
  card: "#ffffff",
  sheet: "#ffffff",
  scrim: "rgba(15, 23, 42, 0.45)",
  border: "#c3cdda",
  text: "#0f172a",
  muted: "#526077",
  accent: "#a3e635",
  onAccent: "#0f172a",
  accentText: "#3f6212",
  accentWash: "#ecfccb",
  positive: "#166534",
  warning: "#92400e",
  danger: "#b91c1c",
  felt: "#cfe8dc",
  rail: "#94a3b8",
  feltLine: "#a9d0bd",
  gridCell: "#eef2f7",
  cardFace: "#ffffff"
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;

/** The colours that text and icons may take on any ground of the palette. */
export const TONES = ["text", "muted", "accentText", "positive", "warning", "danger"] as const;
export type Tone = (typeof TONES)[number] | "onAccent";
