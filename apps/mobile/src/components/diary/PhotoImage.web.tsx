import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { paintMiniature } from "../../device/photos/photo-miniature.web";
import type { PhotoImageProps } from "./PhotoImage";

function Miniature({ uri, backgroundColor, onLoad, onError }: PhotoImageProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const onDone = useEffectEvent((isPainted: boolean) => (isPainted ? onLoad?.() : onError()));
  useEffect(
    () =>
      canvas.current
        ? paintMiniature(canvas.current, uri, (isPainted) => onDone(isPainted))
        : undefined,
    [uri],
  );
  return <canvas ref={canvas} width={0} height={0} style={{ ...FILL, backgroundColor }} />;
}

/** The library would draw this same element, inside five components and in three passes. */
export function PhotoImage(props: PhotoImageProps): ReactNode {
  const { uri, use, backgroundColor, onLoad, onError } = props;
  if (use === "miniature") return <Miniature {...props} />;
  return (
    <img src={uri} alt="" onLoad={onLoad} onError={onError} style={{ ...FILL, backgroundColor }} />
  );
}

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;
