import { matchScenario } from './match';
import { orderScenario } from './order';
import { tournamentScenario } from './tournament';

/**
 * A scenario makes one bill and gives its `subjectId` and `payeeId`, the `moves` that change it,
 * its own reckoning of what each person should bear (`priceFor`), and perhaps a `finish`.
 */
export const SCENARIOS = [matchScenario, tournamentScenario, matchScenario, orderScenario].filter(
  Boolean,
);
