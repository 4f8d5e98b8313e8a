import type { Feature } from '../../runtime/feature';
import { forgetOldTexts, sendDueTexts } from './outbox';
import { Text } from './Text';

export const texts: Feature = {
  entities: [Text],
  dueJobs: { texts: sendDueTexts, forgetOldTexts },
};
