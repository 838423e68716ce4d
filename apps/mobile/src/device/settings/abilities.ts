/** What the app may promise on this platform. */
export const abilities = { reminds: true, remindsWhileClosed: true, opensSystemSettings: true };
