import { exitWith } from '@bwalo/server/operatorSetup';
import { runOps } from '@bwalo/server/opsProgram';
import { devSettings } from './settings';
import { openStandIns } from './standIns';

const standIns = await openStandIns(devSettings).catch(exitWith);
await runOps(process.argv.slice(2), () => Promise.resolve(standIns)).catch(exitWith);
await standIns.store.end();
