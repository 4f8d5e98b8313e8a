export const orderScenario = undefined;
