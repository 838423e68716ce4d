// npm run build:web [-- demo]
import { exportWeb } from "../lib/expo.ts";

const [edition = "release"] = process.argv.slice(2);
if (edition !== "release" && edition !== "demo") {
  console.error(`No edition is called "${edition}". Editions: release, demo.`);
  process.exit(2);
}

console.log(`The site is in ${await exportWeb(edition)}`);
