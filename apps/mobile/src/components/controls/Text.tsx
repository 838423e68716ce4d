import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { themedStyles } from "../../theme/theme";
import type { TYPE } from "../../theme/tokens";
import { useType } from "../../theme/type";

export type Tone = "text" | "secondary" | "accent" | "onAccent" | "danger";

interface Props extends TextProps {
  kind: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ kind, tone = "text", style, ...rest }: Props): ReactNode {
  const kinds = useType();
  const tones = useTones();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[kinds[kind], tones[tone], style]}
    />
  );
}

const useTones = themedStyles((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  danger: { color: palette.danger },
}));
