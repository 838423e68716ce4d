import { useEffect, useState } from "react";
import { storedBlob } from "./photo-files.web";

/** An object URL, which lasts as long as the calling component. */
export function usePhotoAddress(
  root: readonly string[],
  fileUri: string,
): string | null | undefined {
  const [address, setAddress] = useState<string | null>();
  useEffect(() => {
    const finding = storedBlob(root, fileUri).then(
      (blob) => (blob ? URL.createObjectURL(blob) : null),
      () => null,
    );
    void finding.then(setAddress);
    return () => void finding.then((url) => url && URL.revokeObjectURL(url));
  }, [root, fileUri]);
  return address;
}
