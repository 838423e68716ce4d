import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export interface PhotoImageProps {
  uri: string;
  /**
   * All but `zoomable` are kept no larger than they are drawn. A `miniature`, one of dozens, is also
   * decoded that small and never cached. Its box must have the photo's own shape, or it blurs.
   */
  use: "miniature" | "thumbnail" | "page" | "zoomable";
  /** Behind the transparent parts of the picture. */
  backgroundColor: string | undefined;
  onLoad?(): void;
  onError(): void;
}

/** The pixels of a photo, which fill the box that it is in. */
export function PhotoImage({ uri, use, backgroundColor, ...events }: PhotoImageProps): ReactNode {
  return (
    <Image
      {...events}
      source={{ uri }}
      contentFit="cover"
      allowDownscaling={use !== "zoomable"}
      enforceEarlyResizing={use === "miniature"}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy={use === "miniature" ? "none" : "memory"}
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
