import { createServer, type Server } from 'node:http';

import sirv, { type Options } from 'sirv';

/** Serves a built preview to this machine only. */
export const serve = (folder: string, port: number, options?: Options): Promise<Server> =>
  new Promise((resolve) => {
    const server = createServer(sirv(folder, { dev: true, ...options })).listen(
      port,
      '127.0.0.1',
      () => resolve(server),
    );
  });
