import { createQueue } from "@meetup/model";

// A browser keeps an <img> decoded at a size of its own choosing. A canvas holds only its own pixels.

interface Job {
  canvas: HTMLCanvasElement;
  uri: string;
  onDone(isPainted: boolean): void;
}

const jobs = new Set<Job>();
// So only one photo is ever decoded whole.
const inTurn = createQueue();

function isInView({ canvas }: Job): boolean {
  const { left, right } = canvas.getBoundingClientRect();
  return right > 0 && left < innerWidth;
}

async function paint(job: Job): Promise<void> {
  const { canvas, uri } = job;
  const pixels = (points: number): number => Math.max(1, Math.ceil(points * devicePixelRatio));
  const [width, height] = [pixels(canvas.clientWidth), pixels(canvas.clientHeight)];
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: "medium",
  });
  if (jobs.has(job))
    Object.assign(canvas, { width, height }).getContext("2d")?.drawImage(bitmap, 0, 0);
  bitmap.close();
}

async function paintNext(): Promise<void> {
  const waiting = [...jobs];
  const job = waiting.find(isInView) ?? waiting[0];
  if (!job) return;
  const isPainted = await paint(job).then(
    () => true,
    () => false,
  );
  if (jobs.delete(job)) job.onDone(isPainted);
}

/** Paints a photo at the canvas's size, those in view first. Returns the function that frees it. */
export function paintMiniature(
  canvas: HTMLCanvasElement,
  uri: string,
  onDone: Job["onDone"],
): () => void {
  const job = { canvas, uri, onDone };
  jobs.add(job);
  void inTurn(paintNext);
  return () => {
    jobs.delete(job);
    canvas.width = 0;
  };
}
