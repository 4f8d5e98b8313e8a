export const tournamentScenario = undefined;
