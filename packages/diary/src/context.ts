import type { Repository } from "@meetup/storage";
import type { Device } from "./ports.ts";

/** What every action of an open diary works with. */
export interface Context extends Omit<Device, "connect"> {
  repository: Repository;
  /** Now, as the ISO string that records store. */
  timestamp(): string;
}
