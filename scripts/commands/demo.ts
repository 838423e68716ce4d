// npm run demo [-- <options of expo start>]
import { startDevServer } from "../lib/dev-server.ts";

await startDevServer("demo", process.argv.slice(2));
