import { noteFailure } from "../device/failures/failure-log";

export type Answer<Data> = { data: Data; isError: false } | { data?: undefined; isError: true };

export interface Hold<Data> {
  answered: Promise<Answer<Data>>;
  release(this: void): void;
}

/** One read's answers. Each is kept while it is held, and for a while afterwards. */
export interface Answers<Data> {
  /** Undefined until it has been read. */
  get(key: string): Answer<Data> | undefined;
  /** Runs `read`, unless the answer is known or on its way. A failure is tried again. */
  hold(key: string, read: () => Promise<Data>): Hold<Data>;
  /** `listener` is called whenever any answer changes. */
  subscribe(this: void, listener: () => void): () => void;
}

interface Entry<Data> {
  answer?: Answer<Data>;
  answered?: Promise<Answer<Data>>;
  holders: number;
  expiry?: ReturnType<typeof setTimeout>;
}

async function attempt<Data>(read: () => Promise<Data>): Promise<Answer<Data>> {
  try {
    return { data: await read(), isError: false };
  } catch (error) {
    noteFailure("read", error);
    return { isError: true };
  }
}

export function createAnswers<Data>(keepSeconds: number): Answers<Data> {
  const entries = new Map<string, Entry<Data>>();
  const listeners = new Set<() => void>();

  function announce(entry: Entry<Data>, answer: Answer<Data> | undefined): void {
    entry.answer = answer;
    for (const listener of listeners) listener();
  }

  function hold(key: string, read: () => Promise<Data>): Hold<Data> {
    const entry = entries.get(key) ?? { holders: 0 };
    entries.set(key, entry);
    entry.holders += 1;
    clearTimeout(entry.expiry);
    if (entry.answer?.isError) {
      entry.answered = undefined;
      announce(entry, undefined);
    }
    entry.answered ??= attempt(read).then((answer) => {
      announce(entry, answer);
      return answer;
    });
    return {
      answered: entry.answered,
      release: () => {
        entry.holders -= 1;
        if (entry.holders > 0) return;
        entry.expiry = setTimeout(() => entries.delete(key), keepSeconds * 1000);
      },
    };
  }

  return {
    get: (key) => entries.get(key)?.answer,
    hold,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
