// Bookkeeping that costs a third of every render here, and that no test reads.

// React records a stack trace for each element until this count passes its limit.
Object.defineProperty(
  require("react").__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  "recentlyCreatedOwnerStacks",
  { get: () => Infinity, set() {} },
);

// React Native's preset makes this a mock, which remembers each of React's calls.
performance.now = Date.now;
