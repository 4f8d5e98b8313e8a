import { startDevServer } from '../../dev/server/devServer';

const [databaseUrl, port] = process.argv.slice(2);
await startDevServer({ databaseUrl, port: Number(port) });
process.send('listening');
