import type { ReactNode } from "react";
import type { PhotoImageProps } from "./PhotoImage";

/** The library would draw this same element, inside five components and in three passes. */
export function PhotoImage({ uri, backgroundColor, onLoad, onError }: PhotoImageProps): ReactNode {
  return (
    <img src={uri} alt="" onLoad={onLoad} onError={onError} style={{ ...FILL, backgroundColor }} />
  );
}

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;
