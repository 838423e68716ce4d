export const abilities = { remindsWhileClosed: false, opensSystemSettings: false };
