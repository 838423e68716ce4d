/** What the app may promise on this platform. */
export const abilities = { remindsWhileClosed: true, opensSystemSettings: true };
