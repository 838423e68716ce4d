import { Platform, StyleSheet, type TextStyle } from "react-native";
import { useText, type Catalogue } from "../text/catalogue";
import { SERIF_BOLD, TYPE } from "./tokens";

type Kinds = Record<keyof typeof TYPE, TextStyle>;

// iOS has no Korean serif, and those of Windows and macOS are too thin for a screen.
const SYSTEM_SERIF = Platform.select({
  android: "serif",
  web: '"Noto Serif KR", "Noto Serif CJK KR", system-ui, sans-serif',
});

function withoutLora(style: TextStyle): TextStyle {
  const fontWeight = style.fontFamily === SERIF_BOLD ? "700" : "400";
  return { ...style, fontFamily: SYSTEM_SERIF, fontWeight };
}

const IN_LORA: Kinds = StyleSheet.create(TYPE);
export const IN_SYSTEM_FONTS: Kinds = {
  ...IN_LORA,
  ...StyleSheet.create({
    title: withoutLora(TYPE.title),
    section: withoutLora(TYPE.section),
    body: withoutLora(TYPE.body),
    excerpt: withoutLora(TYPE.excerpt),
  }),
};

/** Where Lora lacks a language's letters, its digits would stand among another font's words. */
export const typeOf = ({ writing }: Catalogue): Kinds =>
  writing.fitsLora ? IN_LORA : IN_SYSTEM_FONTS;

export const useType = (): Kinds => typeOf(useText());
