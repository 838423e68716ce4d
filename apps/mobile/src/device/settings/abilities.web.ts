// A phone's browser may ask for notifications, but shows only those that a service worker makes.
const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);

export const abilities = {
  reminds: "Notification" in window && !isPhone,
  remindsWhileClosed: false,
  opensSystemSettings: false,
};
