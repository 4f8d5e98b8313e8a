import { bookingScreens } from './booking';
import { chatScreens } from './chat';
import { feedScreens } from './feed';
import { findScreens } from './find';
import { playScreens } from './play';
import { rankingsScreens } from './rankings';
import { settingsScreens } from './settings';
import { shopScreens } from './shop';
import { tournamentsScreens } from './tournaments';

const features = [
  playScreens,
  findScreens,
  bookingScreens,
  rankingsScreens,
  tournamentsScreens,
  feedScreens,
  chatScreens,
  shopScreens,
  settingsScreens,
];

export const tabs = features.flatMap((feature) => feature.tab ?? []);
export const stackScreens = features.flatMap((feature) => feature.screens);
