import { playRoutes } from './play';
import { settingsRoutes } from './settings';

const features = [playRoutes, settingsRoutes];

export const tabs = features.flatMap((feature) => feature.tab ?? []);
export const stackScreens = features.flatMap((feature) => feature.screens);
