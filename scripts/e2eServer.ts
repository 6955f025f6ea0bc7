/** Serves the API on the port given as the argument, from an emptied database. */
import { prepareServer, startServer } from './devServer';

prepareServer('--reset');
startServer(`--bind 127.0.0.1:${process.argv[2]}`).result.catch(() => (process.exitCode = 1));
