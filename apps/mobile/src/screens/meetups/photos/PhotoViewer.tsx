import type { PhotoFile } from "@meetup/model";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type GalleryTransitionState,
  type PanGestureEvent,
  type VerticalPullOptions,
} from "react-native-zoom-toolkit";
import { Photo } from "../../../components/diary/Photo";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { ViewerControls } from "./ViewerControls";

interface Props {
  count: number;
  /** Asked only for the photo on show and its neighbours. Undefined while it is read. */
  photoAt(index: number): PhotoFile | undefined;
  firstIndex: number;
  caption?: ReactNode;
  onTurn(index: number): void;
  onClose(): void;
}

const MOST_ZOOM = 4;
const PULL_TO_CLOSE = 100;
const PULL_TO_CLEAR = 400;
const PULL_TO_TURN = 70;

/** Side by side. A page that `setIndex` takes over from a finger glides the rest of the way. */
function slide(state: GalleryTransitionState): ViewStyle {
  "worklet";
  const { index, activeIndex, scroll, gap, gallerySize, isScrolling } = state;
  const step = gallerySize.width + gap;
  const x = index * step - scroll;
  const isTakenOver = isScrolling && scroll === activeIndex * step;
  return {
    opacity: gallerySize.width > 0 || index === activeIndex ? 1 : 0,
    transform: [{ translateX: isTakenOver ? withTiming(x, { duration: 180 }) : x }],
  };
}

export function PhotoViewer({
  count,
  photoAt,
  firstIndex,
  caption,
  onTurn,
  onClose,
}: Props): ReactNode {
  const text = useText();
  const window = useWindowDimensions();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(firstIndex);
  const pulled = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(pulled.get() / PULL_TO_CLEAR, 1),
  }));

  function turn(to: number): void {
    setIndex(to);
    onTurn(to);
  }

  const isZoomed = (): boolean => gallery.current?.getState().scale !== 1;

  // By itself the gallery turns only for a very quick flick or a pull over half its width, and it
  // misses a pull down that starts too suddenly to have a measured speed.
  function finishPan({ translationX: x, translationY: y }: PanGestureEvent): void {
    if (isZoomed()) return;
    if (y > Math.max(PULL_TO_CLOSE, Math.abs(x))) onClose();
    else if (Math.abs(x) > PULL_TO_TURN) gallery.current?.setIndex(index - Math.sign(x));
  }

  function pull({ translateY, released }: VerticalPullOptions): void {
    "worklet";
    if (released && translateY > PULL_TO_CLOSE) scheduleOnRN(onClose);
    else pulled.set(Math.max(translateY, 0));
  }

  function draw(at: number): ReactElement {
    const photo = photoAt(at);
    if (!photo) return <View />;
    return (
      <Photo
        fileUri={photo.fileUri}
        use="zoomable"
        label={at === index ? text.photos.name(at, count) : undefined}
        style={fitContainer(photo.width / photo.height, window)}
      />
    );
  }

  return (
    <View role="main" onAccessibilityEscape={onClose} style={styles.viewer}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.night, fading]} />
      <View style={styles.gallery}>
        <Gallery
          ref={gallery}
          data={Array.from({ length: count }, (_, at) => at)}
          initialIndex={firstIndex}
          windowSize={3}
          gap={SPACE.l}
          maxScale={MOST_ZOOM}
          tapOnEdgeToItem={false}
          onIndexChange={turn}
          customTransition={slide}
          onPanEnd={finishPan}
          onSwipe={(direction) => direction === "down" && !isZoomed() && onClose()}
          onVerticalPull={pull}
          renderItem={draw}
        />
      </View>
      <ViewerControls
        index={index}
        count={count}
        caption={caption}
        onGoTo={(to) => gallery.current?.setIndex(to)}
        onClose={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: "hidden" },
  night: { backgroundColor: "#000000" },
  // The gallery lays its touch surface above everything in its own stack.
  gallery: { flex: 1, zIndex: 0 },
});
