import { noteFailure } from "../../device/failures/failure-log";

export type Outcome<Data> = { data: Data; isError: false } | { data?: undefined; isError: true };

export interface Hold<Data> {
  settled: Promise<Outcome<Data>>;
  release(this: void): void;
}

/** One read's outcomes. Each is kept while it is held, and for a while afterwards. */
export interface ReadCache<Data> {
  /** Undefined until it has been read. */
  get(key: string): Outcome<Data> | undefined;
  /** Runs `read`, unless the outcome is known or on its way. A failure is tried again. */
  hold(key: string, read: () => Promise<Data>): Hold<Data>;
  /** `listener` is called whenever any outcome changes. */
  subscribe(this: void, listener: () => void): () => void;
}

interface Entry<Data> {
  outcome?: Outcome<Data>;
  settled?: Promise<Outcome<Data>>;
  holders: number;
  expiry?: ReturnType<typeof setTimeout>;
}

async function attempt<Data>(read: () => Promise<Data>): Promise<Outcome<Data>> {
  try {
    return { data: await read(), isError: false };
  } catch (error) {
    noteFailure("read", error);
    return { isError: true };
  }
}

export function createReadCache<Data>(keepSeconds: number): ReadCache<Data> {
  const entries = new Map<string, Entry<Data>>();
  const listeners = new Set<() => void>();

  function announce(entry: Entry<Data>, outcome: Outcome<Data> | undefined): void {
    entry.outcome = outcome;
    for (const listener of listeners) listener();
  }

  function hold(key: string, read: () => Promise<Data>): Hold<Data> {
    const entry = entries.get(key) ?? { holders: 0 };
    entries.set(key, entry);
    entry.holders += 1;
    clearTimeout(entry.expiry);
    if (entry.outcome?.isError) {
      entry.settled = undefined;
      announce(entry, undefined);
    }
    entry.settled ??= attempt(read).then((outcome) => {
      announce(entry, outcome);
      return outcome;
    });
    return {
      settled: entry.settled,
      release: () => {
        entry.holders -= 1;
        if (entry.holders > 0) return;
        entry.expiry = setTimeout(() => entries.delete(key), keepSeconds * 1000);
      },
    };
  }

  return {
    get: (key) => entries.get(key)?.outcome,
    hold,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
