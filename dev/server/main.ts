import { formatPhone } from '@bwalo/core/rules/phone';
import { exitWith } from '@bwalo/server/operatorSetup';
import cors from 'cors';
import { consoleRoutes } from './console/routes';
import { createDatabaseIfMissing } from './database';
import { addDemoDataOnce } from './demo';
import { CAST } from './demo/cast';
import { startDevServer } from './devServer';
import { devSettings } from './settings';

const { databaseUrl, publicUrl } = devSettings;
await createDatabaseIfMissing(databaseUrl).catch(exitWith);
await addDemoDataOnce({ databaseUrl, publicUrl });
const server = await startDevServer(devSettings).catch(exitWith);

// The browser build is served from another port of this machine.
const origin = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
server.router.use(cors({ origin, exposedHeaders: 'Server-Time', maxAge: 7200 }));
server.router.use('/dev', consoleRoutes(server));

console.log(`
  Server       ${publicUrl}
  Dev console  ${publicUrl}/dev
  Sign in as ${CAST.thoko.name} with ${formatPhone(CAST.thoko.phone)}, or with any Malawi mobile number.
  The code shows here and in the console.
`);
