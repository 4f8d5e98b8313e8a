import { exitWith, readOperatorSetup } from './operatorSetup';
import { runOps } from './opsProgram';

await runOps(process.argv.slice(2), readOperatorSetup).catch(exitWith);
