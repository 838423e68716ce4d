/** A browser doesn't tell, and react-native-web always says yes. */
export const isScreenReaderOn = async (): Promise<boolean> => false;

/** A browser speaks only what changes in a live region. */
export function announce(): void {}

export const LIVE_REGION = { "aria-live": "polite" };
