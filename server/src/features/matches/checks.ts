import { DAY, later } from '@bwalo/core/rules/time';
import type { Tx } from '../../runtime/context';
import { badField } from '../../runtime/refusal';
import type { Match } from './entities';

export function checkStart({ now }: Tx, start: Date): void {
  if (start < later(now, -30 * DAY)) {
    throw badField('start', 'A match can be recorded up to 30 days after it was played.');
  }
  if (start > later(now, 366 * DAY)) {
    throw badField('start', 'A match can be at most a year ahead.');
  }
}

export function checkLevels({ levelMin, levelMax }: Match): void {
  if (levelMin > levelMax) throw badField('levelMin', 'The lowest level is above the highest.');
}

export const unknownClub = () => badField('clubId', "We can't find that club.");
