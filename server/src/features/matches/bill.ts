import { formatDayTime } from '@bwalo/core/rules/time';
import type { Bill } from '../payments/bills/bills';
import type { LockedMatch } from './lockMatch';

export const describeMatch = ({ match, clubName }: LockedMatch) =>
  `${formatDayTime(match.start)} · ${clubName}`;

export const ORGANISERS_SEAT = 0;

export function billOf(locked: LockedMatch): Bill {
  const { match, seats } = locked;
  const organiserMwk = match.costMwk - match.eachMwk * (seats.length - 1);
  return {
    subject: { type: 'match', id: match.id },
    description: describeMatch(locked),
    payeeId: match.organiserId,
    chaseAfter: match.start,
    debts: seats.map(({ seat, userId, guestName, guestPhone }) => ({
      debtor: String(seat),
      userId,
      guestName,
      guestPhone,
      priceMwk: seat === ORGANISERS_SEAT ? organiserMwk : match.eachMwk,
    })),
  };
}
