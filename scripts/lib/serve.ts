import { once } from "node:events";
import { createServer } from "node:http";
import sirv, { type Options } from "sirv";

export interface Site {
  /** Ends in a slash. */
  url: string;
  close(): Promise<void>;
}

/** Serves a folder on loopback, on a free port unless one is given. Like most hosts, it hides dotfiles. */
export async function serveFolder(dir: string, port = 0, options?: Options): Promise<Site> {
  const server = createServer(sirv(dir, options)).listen(port, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  if (typeof address !== "object" || !address) throw new Error("The server has no port.");

  return {
    url: `http://127.0.0.1:${address.port}/`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
