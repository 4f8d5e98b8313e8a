import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha, totalMwk } from '@bwalo/core/rules/kwacha';
import { formatLevelRange, spotsLeft } from '@bwalo/core/rules/openSeats';
import { isUnpaid } from '@bwalo/core/rules/shares';
import { firstName, plural } from '@bwalo/core/rules/text';
import { formatDay, formatTimeSpan } from '@bwalo/core/rules/time';

const unpaidShares = (match: MatchSummary) =>
  match.shares.filter((share) => share.kind === 'share' && isUnpaid(share));

const owedBy = (match: MatchSummary, seat: number) =>
  totalMwk(unpaidShares(match).filter(({ debtor }) => debtor === String(seat)));

export const moneyOf = (match: MatchSummary) => ({
  toCollectMwk: totalMwk(unpaidShares(match)),
  toRefundMwk: totalMwk(match.shares.filter((share) => share.kind === 'refund' && isUnpaid(share))),
  settledCount: match.players.filter(({ seat }) => owedBy(match, seat) === 0).length,
});

export const whenOf = ({ start, durationMin }: MatchSummary) =>
  `${formatDay(start)} · ${formatTimeSpan(start, durationMin)}`;

export const priceEach = ({ eachMwk }: MatchSummary) =>
  eachMwk > 0 ? `${formatKwacha(eachMwk)} each` : 'No court cost';

const invitation = (match: MatchSummary) => [
  '',
  `${plural(spotsLeft(match), 'spot')} left for levels ${formatLevelRange(match)}. ${priceEach(match)}.`,
  `Join from Bwalo's Find tab, in ${match.club.city}.`,
];

/** For a WhatsApp group. It holds no pay link, since each link is one person's. */
export function summaryText(match: MatchSummary): string {
  const heading = [`*Padel at ${match.club.name}*`, whenOf(match)];
  if (match.status === 'cancelled') return [...heading, 'This match is cancelled.'].join('\n');

  const teams = ['A', 'B']
    .map((side) =>
      match.players
        .filter(({ team }) => team === side)
        .map(({ name }) => firstName(name))
        .join(' & '),
    )
    .filter(Boolean);
  const money = [
    '',
    `Court ${formatKwacha(match.costMwk)}, ${formatKwacha(match.eachMwk)} each`,
    ...match.players.map(({ name, seat, userId }) => {
      const owed = owedBy(match, seat);
      const hasPaid = match.shares.some(
        ({ debtor, status }) => debtor === String(seat) && status === 'paid',
      );
      const settled = userId === match.organiserId ? 'pays the club' : hasPaid ? 'paid' : 'settled';
      return `- ${firstName(name)}: ${owed > 0 ? `${formatKwacha(owed)} to pay` : settled}`;
    }),
  ];
  return [
    ...heading,
    teams.join(' vs '),
    ...(spotsLeft(match) > 0 ? invitation(match) : []),
    ...(match.shares.length > 0 ? money : []),
    '',
    'Sent from Bwalo',
  ].join('\n');
}
