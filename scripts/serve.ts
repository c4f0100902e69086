import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

/** Serves a built preview to this machine only. */
export const serve = (folder: string, port: number): Promise<Server> =>
  new Promise((resolve) => {
    const server = createServer(sirv(folder, { dev: true })).listen(port, '127.0.0.1', () =>
      resolve(server),
    );
  });
