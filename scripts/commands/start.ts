// npm start [-- <options of expo start>]
import { startDevServer } from "../lib/dev-server.ts";

await startDevServer("release", process.argv.slice(2));
