// How a double takes a native module's place. The library's own JavaScript still runs on top.

const core = require("expo-modules-core");

const modules = new Map<string, object>();
const killListeners: (() => void)[] = [];

for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const original = core[lookUp];
  core[lookUp] = (name: string) => modules.get(name) ?? original(name);
}

/** `name` is the one that the library passes to `requireNativeModule`. */
export function doubleNativeModule(name: string, module: object) {
  modules.set(name, module);
}

/** For state that dies with the app's process, such as an open connection. */
export function onAppKilled(listener: () => void) {
  killListeners.push(listener);
}

export function endAppProcess() {
  for (const listener of killListeners) listener();
}
