import { Image, type ImageProps } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePhotoAddress } from "../device/photos/photo-address";
import { onPhotoArrived } from "../device/photos/photo-arrivals";
import { STORAGE } from "../device/storage-place";
import { useText } from "../text/catalogue";
import { themedStyles } from "../theme/theme";
import { SPACE } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A photo fills its box. All but `zoomable` are decoded no larger than they are drawn. */
const USES = {
  thumbnail: { enforceEarlyResizing: true },
  page: {},
  zoomable: { allowDownscaling: false },
} as const satisfies Record<string, ImageProps>;

interface Props {
  fileUri: string;
  use: keyof typeof USES;
  /** Without one, a screen reader passes over it. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A stored photo, or the placeholder if its file is missing or damaged. */
export function Photo(props: Props): ReactNode {
  const { fileUri } = props;
  // A restore can bring the file back while its placeholder is on screen.
  const [arrivals, setArrivals] = useState(0);
  useEffect(
    () =>
      onPhotoArrived((arrived) => {
        if (arrived === fileUri) setArrivals((count) => count + 1);
      }),
    [fileUri],
  );
  return <Attempt key={`${fileUri} ${arrivals}`} {...props} />;
}

function Attempt({ fileUri, use, label, style }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const uri = usePhotoAddress(STORAGE.photoRoot, fileUri);
  const [hasFailed, setHasFailed] = useState(false);
  const [isOnPaper, setIsOnPaper] = useState(false);
  const isMissing = hasFailed || uri === null;
  const isSmall = use === "thumbnail";
  const naming =
    label === undefined
      ? { "aria-hidden": true }
      : ({
          accessible: true,
          role: "img",
          "aria-label": isMissing ? text.photos.missingName(label) : label,
        } as const);

  return (
    <View
      {...naming}
      style={[styles.frame, (isMissing || use !== "zoomable") && styles.ground, style]}
    >
      {isMissing && <Icon name="noPhoto" tone="secondary" size={isSmall ? 26 : 40} />}
      {isMissing && !isSmall && (
        <Text kind="caption" tone="secondary">
          {text.photos.missing}
        </Text>
      )}
      {uri && !isMissing && (
        <Image
          {...USES[use]}
          source={{ uri }}
          contentFit="cover"
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          loading="eager"
          accessibilityLabel=""
          onError={() => setHasFailed(true)}
          // Only once it has loaded, or a dark screen would flash.
          onLoad={() => setIsOnPaper(fileUri.endsWith(".png"))}
          style={[StyleSheet.absoluteFill, isOnPaper && styles.paper]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    overflow: "hidden",
    pointerEvents: "none",
  },
  // Behind the transparent parts of a picture, whose writing is likely to be black.
  paper: { backgroundColor: "#FFFFFF" },
  ground: { backgroundColor: palette.divider },
}));
