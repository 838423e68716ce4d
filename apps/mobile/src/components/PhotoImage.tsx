import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** All but `zoomable` are decoded no larger than they are drawn. */
const USES = {
  thumbnail: { enforceEarlyResizing: true },
  page: {},
  zoomable: { allowDownscaling: false },
} as const satisfies Record<string, ImageProps>;

export interface PhotoImageProps {
  uri: string;
  use: keyof typeof USES;
  /** Behind the transparent parts of the picture. */
  backgroundColor: string | undefined;
  onLoad?(): void;
  onError(): void;
}

/** The pixels of a photo, which fill the box that it is in. */
export function PhotoImage({ uri, use, backgroundColor, ...events }: PhotoImageProps): ReactNode {
  return (
    <Image
      {...USES[use]}
      {...events}
      source={{ uri }}
      contentFit="cover"
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
