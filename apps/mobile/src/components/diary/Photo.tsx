import { useEffect, useState, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { usePhotoAddress } from "../../device/photos/photo-address";
import { onPhotoArrived } from "../../device/photos/photo-arrivals";
import { STORAGE } from "../../device/storage/storage-place";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { Icon } from "../controls/Icon";
import { Text } from "../controls/Text";
import { PhotoImage, type PhotoImageProps } from "./PhotoImage";

/** Behind the transparent parts of a picture, whose writing is likely to be black. */
const PAPER = "#FFFFFF";

interface Props {
  fileUri: string;
  use: PhotoImageProps["use"];
  /** Without one, a screen reader passes over it. */
  label?: string;
  style: StyleProp<ViewStyle>;
  onMissing?(): void;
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

function Attempt({ fileUri, use, label, style, onMissing }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const uri = usePhotoAddress(STORAGE.photoRoot, fileUri);
  const [hasFailed, setHasFailed] = useState(false);
  const [isOnPaper, setIsOnPaper] = useState(false);
  const isMissing = hasFailed || uri === null;
  useEffect(() => {
    if (isMissing) onMissing?.();
  }, [isMissing, onMissing]);
  const isSmall = use === "thumbnail" || use === "miniature";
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
        <PhotoImage
          uri={uri}
          use={use}
          backgroundColor={isOnPaper ? PAPER : undefined}
          onError={() => setHasFailed(true)}
          // Only once it has loaded, or a dark screen would flash.
          onLoad={fileUri.endsWith(".png") ? () => setIsOnPaper(true) : undefined}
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
  ground: { backgroundColor: palette.divider },
}));
