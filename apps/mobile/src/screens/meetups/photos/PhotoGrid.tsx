import type { PhotoTray, TrayTile } from "@meetup/diary";
import { PHOTO_LIMIT, withItemAt } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useColumns } from "../../../components/hooks/use-columns";
import { useStillPage } from "../../../device/photos/photo-drag";
import { announce } from "../../../device/settings/screen-reader";
import { tapLightly } from "../../../device/taps/haptics";
import { useText } from "../../../text/catalogue";
import { AddTile } from "./AddTile";
import { ArrangeBar } from "./ArrangeBar";
import { Draggable } from "./Draggable";
import { cornerOf, TILE_GAP } from "./grid";
import { PhotoTile } from "./PhotoTile";

interface Props {
  tray: PhotoTray;
  tiles: readonly TrayTile[];
  isPicking: boolean;
  onAdd(): void;
}

const LEAST_TILE = 78;

export function PhotoGrid({ tray, tiles, isPicking, onAdd }: Props): ReactNode {
  const text = useText();
  const { columns, width: size } = useColumns(LEAST_TILE, TILE_GAP);
  const count = tiles.length;
  const grid = { columns, size, count };
  const [chosenId, setChosenId] = useState<string | null>(null);
  // The others make room while a tile is dragged, but the order changes only when it is dropped.
  const [lifted, setLifted] = useState<{ id: string; place: number } | null>(null);
  useStillPage(tiles.some((tile) => tile.id === lifted?.id));

  const shown = lifted ? withItemAt(tiles, lifted.id, lifted.place) : tiles;
  const chosenIndex = tiles.findIndex((tile) => tile.id === chosenId);
  const hasRoom = count < PHOTO_LIMIT;

  function move(id: string, place: number): void {
    if (place < 0 || place >= count) return;
    tray.move(id, place);
    announce(text.photos.moved(place, count));
  }

  function hover(id: string, place: number): void {
    tapLightly();
    setLifted({ id, place });
  }

  function drop(id: string, place: number): void {
    setLifted(null);
    move(id, place);
  }

  return (
    <View>
      <View style={{ height: cornerOf(hasRoom ? count : count - 1, grid).y + size }}>
        {tiles.map((tile, index) => (
          <Draggable
            key={tile.id}
            grid={grid}
            index={index}
            place={shown.indexOf(tile)}
            onHover={(place) => hover(tile.id, place)}
            onDrop={(place) => drop(tile.id, place)}
          >
            <PhotoTile
              photo={tile.photo}
              index={shown.indexOf(tile)}
              count={count}
              isChosen={count > 1 && index === chosenIndex}
              onPress={() => setChosenId(count > 1 && tile.id !== chosenId ? tile.id : null)}
              onStep={(step) => move(tile.id, index + step)}
              onRemove={() => tray.remove(tile.id)}
            />
          </Draggable>
        ))}
        {hasRoom && (
          <AddTile corner={cornerOf(count, grid)} size={size} isBusy={isPicking} onPress={onAdd} />
        )}
      </View>
      {count > 1 && (
        <ArrangeBar
          onStep={
            chosenId !== null && chosenIndex >= 0
              ? (step) => move(chosenId, chosenIndex + step)
              : null
          }
        />
      )}
    </View>
  );
}
