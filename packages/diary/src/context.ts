import type { Repository } from "@meetup/storage";
import type { Jobs } from "./jobs.ts";
import type { PhotoRemover } from "./photos/photo-remover.ts";
import type { Device } from "./ports.ts";

/** What every action of an open diary works with. */
export interface Context extends Device {
  repository: Repository;
  jobs: Jobs;
  photoRemover: PhotoRemover;
  /** Now, as the ISO string that records store. */
  timestamp(): string;
}
