import { PHOTO_LIMIT, withItemAt, type PhotoFile, type WallTime } from "@meetup/model";
import type { Device } from "../ports.ts";
import type { ImportFailure, PhotoImporter, PickedPhoto } from "./photo-import.ts";

export interface TrayTile {
  id: string;
  /** Its file once that is written; until then, how far it has come. */
  photo: PhotoFile | "waiting" | "working";
  takenAt: WallTime | null;
}

/** What went wrong with the latest pick. A failure lists the files that met it, by name. */
export interface TrayProblems extends Record<ImportFailure, readonly string[]> {
  leftOut: number;
  hasPickerFailed: boolean;
}

export interface TrayState {
  tiles: readonly TrayTile[];
  /** From before the picker opens until it has handed over its files, which can take a while. */
  isPicking: boolean;
  /** Whether more photos may be on their way. */
  isBusy: boolean;
  problems: TrayProblems;
  /** From a recovery that found nothing until the next pick. */
  hasLostPhotos: boolean;
}

/** Stores the draft with these photos. It never rejects. */
export type KeepPhotos = (photos: PhotoFile[]) => Promise<void>;

/** The photos of one open editor. Each has its place from the moment that it is picked. */
export interface PhotoTray {
  state(): TrayState;
  subscribe(listener: () => void): () => void;
  /** Returns the function that closes it, which drops whatever no meetup or draft has taken. */
  open(keep: KeepPhotos): () => Promise<void>;
  /** `pick` is told how many photos still fit, which is never none. */
  addFrom(pick: (room: number) => Promise<PickedPhoto[]>): Promise<void>;
  /** For the photos that were on their way when the app was closed. */
  recoverFrom(pick: () => Promise<PickedPhoto[]>): Promise<void>;
  /** For when the diary has changed the form's photos. Those on their way stay, at the end. */
  follow(photos: readonly PhotoFile[]): void;
  remove(id: string): void;
  move(id: string, place: number): void;
  /** Resolves once it is not busy. */
  ready(): Promise<void>;
}

const NO_PROBLEMS: TrayProblems = {
  unreadable: [],
  unreadableHeic: [],
  unstored: [],
  leftOut: 0,
  hasPickerFailed: false,
};

const tileOf = (photo: PhotoFile): TrayTile => ({ id: photo.id, photo, takenAt: null });

const filesOf = (tiles: readonly TrayTile[]): PhotoFile[] =>
  tiles.flatMap(({ photo }) => (typeof photo === "string" ? [] : [photo]));

export function createPhotoTray(
  importer: PhotoImporter,
  { newId, noting }: Pick<Device, "newId" | "noting">,
  photos: readonly PhotoFile[],
): PhotoTray {
  let state: TrayState = {
    tiles: photos.map(tileOf),
    isPicking: false,
    isBusy: false,
    problems: NO_PROBLEMS,
    hasLostPhotos: false,
  };
  let keep: KeepPhotos | null = null;
  const listeners = new Set<() => void>();
  const written: string[] = [];

  function show(changes: Partial<TrayState>): void {
    const next = { ...state, ...changes };
    state = { ...next, isBusy: next.isPicking || filesOf(next.tiles).length < next.tiles.length };
    for (const listener of listeners) listener();
  }

  async function showAndKeep(changes: Partial<TrayState>): Promise<void> {
    show(changes);
    await keep?.(filesOf(state.tiles));
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  const without = (id: string): TrayTile[] => state.tiles.filter((tile) => tile.id !== id);
  const withPhoto = (id: string, photo: TrayTile["photo"]): TrayTile[] =>
    state.tiles.map((tile) => (tile.id === id ? { ...tile, photo } : tile));

  function begin(picked: PickedPhoto): TrayTile {
    const id = newId();
    importer.enqueue({
      id,
      picked,
      isWanted: () => state.tiles.some((tile) => tile.id === id),
      onStart: () => show({ tiles: withPhoto(id, "working") }),
      onEnd: (outcome) => {
        if (typeof outcome === "string") {
          const names = [...state.problems[outcome], picked.name];
          const problems = { ...state.problems, [outcome]: names };
          return void showAndKeep({ tiles: without(id), problems });
        }
        written.push(outcome.fileUri);
        void showAndKeep({ tiles: withPhoto(id, outcome) });
      },
    });
    return { id, photo: "waiting", takenAt: picked.takenAt };
  }

  const room = (): number => (keep ? Math.max(0, PHOTO_LIMIT - state.tiles.length) : 0);

  async function addFrom(pick: (room: number) => Promise<PickedPhoto[]>): Promise<void> {
    const offered = room();
    if (state.isPicking || offered === 0) return;
    // The draft is stored first, because Android may end the app behind the picker.
    await showAndKeep({ isPicking: true, problems: NO_PROBLEMS, hasLostPhotos: false });
    const picked = await pick(offered).catch(noting("photos"));
    const fitting = picked?.slice(0, room()) ?? [];
    const surplus = picked?.slice(fitting.length) ?? [];
    for (const photo of surplus) photo.release();
    await showAndKeep({
      isPicking: false,
      tiles: [...state.tiles, ...fitting.map(begin)],
      problems: { ...state.problems, leftOut: surplus.length, hasPickerFailed: !picked },
    });
  }

  return {
    state: () => state,
    subscribe,
    open: (keepPhotos) => {
      keep = keepPhotos;
      // A meetup that is deleted beneath its editor can be saved as new, with these files.
      const held = importer.hold((uri) =>
        filesOf(state.tiles).some(({ fileUri }) => fileUri === uri),
      );
      return async () => {
        keep = null;
        show({ tiles: state.tiles.filter(({ photo }) => typeof photo !== "string") });
        const letGo = await held;
        await letGo();
        await importer.removeUnowned(written.splice(0));
      };
    },
    addFrom,
    recoverFrom: (pick) =>
      addFrom(async () => {
        const found = (await pick().catch(noting("photos"))) ?? [];
        show({ hasLostPhotos: found.length === 0 });
        return found;
      }),
    follow: (files) =>
      show({
        tiles: [
          ...files.map(tileOf),
          ...state.tiles.filter(({ photo }) => typeof photo === "string"),
        ],
      }),
    remove: (id) => void showAndKeep({ tiles: without(id) }),
    move: (id, place) => void showAndKeep({ tiles: withItemAt(state.tiles, id, place) }),
    ready: async () => {
      while (state.isBusy) {
        await new Promise<void>((resolve) => {
          const stop = subscribe(() => resolve(stop()));
        });
      }
    },
  };
}
