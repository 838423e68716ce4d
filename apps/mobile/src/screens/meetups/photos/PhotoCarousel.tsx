import type { PhotoFile } from "@meetup/model";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Photo } from "../../../components/Photo";
import { Press } from "../../../components/Press";
import { useText } from "../../../text/catalogue";
import { READING_WIDTH, SPACE } from "../../../theme/tokens";
import { frameFor, losesLittleIn } from "./frame";
import { Position } from "./Position";

interface Props {
  photos: PhotoFile[];
  index: number;
  onTurn(index: number): void;
  onOpen(index: number): void;
}

const NEIGHBOURS_AFTER_MS = 300;
const TURN = { type: "timing", duration: 260, easing: Easing.out(Easing.cubic) } as const;

/** Leaves a finger that sets off up or down to the page. */
function sidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = "pan-y";
}

export function PhotoCarousel({ photos, index, onTurn, onOpen }: Props): ReactNode {
  const text = useText();
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(window.width - left - right, READING_WIDTH);
  const frame = frameFor(photos, { width, height: window.height / 2 });
  const carousel = useRef<CarouselRef>(null);
  // A mouse that lets go after a swipe also clicks.
  const isSwiping = useRef(false);

  // The screen opens with one photo decoded, however many there are. Its neighbours follow.
  const [hasNeighbours, setHasNeighbours] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasNeighbours(true), NEIGHBOURS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  function open(): void {
    if (!isSwiping.current) onOpen(index);
  }

  function settleOn(at: number): void {
    isSwiping.current = false;
    onTurn(at);
  }

  // One control names the photo on show: in a browser the library keeps exposing its first page.
  return (
    <View>
      <Press
        role="button"
        aria-label={text.photos.open(index, photos.length)}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View accessible role="img" aria-label={text.photos.name(index, photos.length)}>
          <Carousel
            ref={carousel}
            data={photos}
            style={frame}
            itemSize={width}
            defaultIndex={index}
            renderWindowSize={hasNeighbours ? 2 : 1}
            animation={TURN}
            scrollEnabled={photos.length > 1}
            onConfigurePanGesture={sidewaysOnly}
            onScrollStart={() => (isSwiping.current = true)}
            onSnapToItem={settleOn}
            renderItem={({ item }) => (
              <Photo
                fileUri={item.fileUri}
                use={losesLittleIn(frame, item) ? "cropped" : "whole"}
                style={frame}
              />
            )}
          />
        </View>
      </Press>
      {photos.length > 1 && (
        <View style={styles.position}>
          <Position index={index} count={photos.length} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.88 },
  position: { position: "absolute", right: SPACE.m, bottom: SPACE.m, pointerEvents: "none" },
});
