import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { themedStyles } from "../theme/theme";
import { TYPE } from "../theme/tokens";

export type Tone = "text" | "secondary" | "accent" | "onAccent" | "danger";

interface Props extends TextProps {
  kind: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ kind, tone = "text", style, ...rest }: Props): ReactNode {
  const tones = useTones();
  return <NativeText {...rest} style={[kinds[kind], tones[tone], style]} />;
}

const kinds = StyleSheet.create(TYPE);

const useTones = themedStyles((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  danger: { color: palette.danger },
}));
