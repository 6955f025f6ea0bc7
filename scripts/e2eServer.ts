/** Serves the API from an emptied database. The arguments are the port and the log's path. */
import { createWriteStream } from 'node:fs';

import { prepareServer, startServer } from './devServer';

const [port, logPath = 'server.log'] = process.argv.slice(2);

prepareServer('--reset');
startServer(`--bind 127.0.0.1:${port}`, createWriteStream(logPath)).result.catch(() => {
  console.error(`The server stopped; see ${logPath}.`);
  process.exitCode = 1;
});
