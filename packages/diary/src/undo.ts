import { WriteError, type Reversible } from "@meetup/storage";
import type { Context } from "./context.ts";
import type { ReminderKeeper } from "./reminders/reminder-keeper.ts";

/** The chance to take a write back. There is one at a time: the next offer ends it. */
export interface UndoOffer {
  /** Ends the offer. If it throws a `WriteError`, nothing has changed and the offer stands. */
  undo(): Promise<void>;
  /** Removes the photo files and empties the database's log. It never throws. */
  end(): Promise<void>;
}

export interface Undo {
  /** Runs the write. Its reminders stop at once, and its files stay until the offer ends. */
  offer(write: () => Promise<Reversible>): Promise<UndoOffer>;
}

export function createUndo(
  { repository, jobs, photoRemover, noting }: Context,
  reminders: ReminderKeeper,
): Undo {
  let open: { letGo(): Promise<void> } | null = null;

  async function withdraw(): Promise<void> {
    const ending = open;
    open = null;
    await ending?.letGo();
  }

  async function offer(write: () => Promise<Reversible>): Promise<UndoOffer> {
    // Until the write says which files it released, a sweep may take none.
    let kept: Set<string> | undefined;
    const own = { letGo: await photoRemover.hold((fileUri) => kept?.has(fileUri) ?? true) };
    const { released, reverse } = await write().catch(async (error: unknown) => {
      await own.letGo();
      throw error;
    });
    kept = new Set(released);
    void withdraw();
    open = own;
    void reminders.settle();
    await photoRemover.remove(released);

    let undoing: Promise<void> | undefined;

    async function finish(): Promise<void> {
      await undoing?.catch(() => undefined);
      if (open !== own) return;
      await withdraw();
      await repository.emptyLog().catch(noting("scrub"));
    }

    // A diary that is closing leaves this to the next launch.
    const end = (): Promise<void> => jobs.runAtOnce(finish).catch(() => undefined);

    async function takeBack(): Promise<void> {
      if (open !== own) throw new WriteError(new Error("The offer to undo has ended"));
      const files = await photoRemover.holding(reverse);
      void reminders.settle();
      await photoRemover.remove(files);
    }

    return {
      undo: async () => {
        undoing ??= jobs.runAtOnce(takeBack);
        await undoing.catch((error: unknown) => {
          undoing = undefined;
          throw error;
        });
        void end();
      },
      end,
    };
  }

  return { offer: (write) => jobs.runAtOnce(() => offer(write)) };
}
