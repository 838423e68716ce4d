import type { Device } from "../src/index.ts";

type Hook = (methodName: string) => Promise<void>;

function hooked<Port extends object>(port: Port, hook: Hook): Port {
  return new Proxy(port, {
    get: (target, name) => {
      const member: unknown = Reflect.get(target, name);
      if (typeof member === "object" && member) return hooked(member, hook);
      if (typeof member !== "function") return member;
      return (...args: unknown[]) =>
        hook(String(name)).then((): unknown => Reflect.apply(member, target, args));
    },
  });
}

/** The same device, but each use of its database, files or reminders first waits for `hook`. */
export function beforeEachCall(device: Device, hook: Hook): Device {
  return {
    ...device,
    connect: async () => hooked(await device.connect(), hook),
    databaseFiles: hooked(device.databaseFiles, hook),
    setAsideFiles: hooked(device.setAsideFiles, hook),
    photoFiles: hooked(device.photoFiles, hook),
    reminders: hooked(device.reminders, hook),
  };
}
