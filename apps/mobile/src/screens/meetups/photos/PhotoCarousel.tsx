import type { PhotoFile } from "@meetup/model";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";
import { Press } from "../../../components/controls/Press";
import { Photo } from "../../../components/diary/Photo";
import { usePageWidth } from "../../../components/hooks/use-columns";
import { useText } from "../../../text/catalogue";
import { usePalette } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import { frameFor, sizeIn } from "./frame";
import { Position } from "./Position";
import { TURN, useCarouselPan } from "./use-carousel-pan";

interface Props {
  photos: PhotoFile[];
  index: number;
  onTurn(index: number): void;
  onOpen(index: number): void;
}

const NEIGHBOURS_AFTER_MS = 300;

export function PhotoCarousel({ photos, index, onTurn, onOpen }: Props): ReactNode {
  const text = useText();
  const { divider } = usePalette();
  const window = useWindowDimensions();
  const width = usePageWidth();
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

  useEffect(() => carousel.current?.scrollTo({ index, animated: false }), [index]);

  function open(): void {
    if (!isSwiping.current) onOpen(index);
  }

  function settleOn(at: number): void {
    isSwiping.current = false;
    onTurn(at);
  }

  const { offset, configurePan } = useCarouselPan(width, photos.length, settleOn);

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
            // At a new width the library loses its place.
            key={width}
            ref={carousel}
            data={photos}
            style={frame}
            itemSize={width}
            defaultIndex={index}
            renderWindowSize={hasNeighbours ? 2 : 1}
            animation={TURN}
            scrollEnabled={photos.length > 1}
            scrollOffsetValue={offset}
            onConfigurePanGesture={configurePan}
            onScrollStart={() => (isSwiping.current = true)}
            onSnapToItem={settleOn}
            renderItem={({ item }) => (
              <View style={[styles.page, frame, { backgroundColor: divider }]}>
                <Photo fileUri={item.fileUri} use="page" style={sizeIn(frame, item)} />
              </View>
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
  page: { alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.88 },
  position: { position: "absolute", right: SPACE.m, bottom: SPACE.m, pointerEvents: "none" },
});
