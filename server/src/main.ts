import { exitWith, readOperatorSetup } from './operatorSetup';
import { startServer } from './start';

const server = await readOperatorSetup().then(startServer).catch(exitWith);
server.services.log.info({ port: server.port }, 'Bwalo is listening');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop().then(() => process.exit(0), exitWith));
}
