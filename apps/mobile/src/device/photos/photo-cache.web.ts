// A page's copies are object URLs, which die with it.
export function markPhotoCacheStale(): void {}
export function clearPhotoCache(): void {}

export async function takeResized(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url).finally(() => URL.revokeObjectURL(url));
  return new Uint8Array(await response.arrayBuffer());
}
