// A page's copies are object URLs, which die with it.
export function markPhotoCacheStale(): void {}
export function clearPhotoCache(): void {}

export async function readStart(url: string, length: number): Promise<Uint8Array> {
  const file = await (await fetch(url)).blob();
  return new Uint8Array(await file.slice(0, length).arrayBuffer());
}

export async function takeResized(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url).finally(() => URL.revokeObjectURL(url));
  return new Uint8Array(await response.arrayBuffer());
}
