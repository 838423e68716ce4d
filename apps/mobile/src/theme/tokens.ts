const light = {
  page: "#FBF7F0",
  bar: "#F4EDE1",
  card: "#FFFFFF",
  outline: "#DED3C2",
  divider: "#EAE1D3",
  text: "#1F1B17",
  secondary: "#6B645B",
  accent: "#1B62D1",
  onAccent: "#FFFFFF",
  selection: "#E4ECF8",
  mark: "#FBE7A1",
  danger: "#B00020",
  scrim: "rgba(31, 27, 23, 0.32)",
};

export type Palette = typeof light;
export type Scheme = "light" | "dark";

export const PALETTES: Record<Scheme, Palette> = {
  light,
  dark: {
    page: "#1C1916",
    bar: "#26221E",
    card: "#2C2723",
    outline: "#453D35",
    divider: "#332D28",
    text: "#F3EDE4",
    secondary: "#ABA195",
    accent: "#8DB8FF",
    onAccent: "#12203A",
    selection: "#27334A",
    mark: "#5A4716",
    danger: "#FF8F9A",
    scrim: "rgba(0, 0, 0, 0.55)",
  },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { control: 8, card: 16, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;
/** Forms and lists stop growing here, so that lines stay readable on a tablet. */
export const READING_WIDTH = 640;

/** A bar has one line for a title and two actions, so its text grows less than the page's. */
export const BAR_TEXT_SCALE = 1.3;
export const CHIP_TEXT_SCALE = 1.6;

export const SERIF = "Lora_400Regular";
export const SERIF_BOLD = "Lora_600SemiBold";

/** What the user wrote is set in the serif; controls and labels are in the system's sans. */
export const TYPE = {
  title: { fontFamily: SERIF_BOLD, fontSize: 24, lineHeight: 32 },
  section: { fontFamily: SERIF_BOLD, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: SERIF, fontSize: 17, lineHeight: 26 },
  excerpt: { fontFamily: SERIF, fontSize: 15, lineHeight: 22 },
  control: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  caption: { fontSize: 15, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  small: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 11, lineHeight: 14 },
} as const;
