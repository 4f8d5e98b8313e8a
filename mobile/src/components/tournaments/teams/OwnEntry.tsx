import { ShareRow } from '@/components/money/ShareRow';
import { useMe } from '@/hooks/api/me';
import { useFees } from '@/hooks/api/tournaments';
import { RowCard } from '@/shared/Card';
import { Section } from '@/shared/Section';
import type { PartProps } from '../detail/openSheet';
import { teamOfPlayer } from '../reading';
import { TeamRow } from './TeamRow';
import { useWithdrawal } from './useWithdrawal';

/** The viewer's team and its fee, or what is owed back to them after withdrawing. */
export function OwnEntry({ tournament, show }: PartProps) {
  const me = useMe();
  const team = teamOfPlayer(tournament, me.id);
  const withdrawal = useWithdrawal(tournament, team);
  const playerIds = (team?.players ?? [me]).map(({ id }) => id);
  const shares = (useFees({ id: tournament.id }).data?.items ?? []).filter(
    ({ debtor, settledBy }) => playerIds.includes(debtor) && settledBy !== 'void',
  );
  if (!team && shares.length === 0) return null;
  return (
    <Section title={team ? 'Your team' : 'Your entry fee'} link={withdrawal}>
      <RowCard>
        {team && shares.length === 0 && <TeamRow {...{ team, show }} />}
        {shares.map((share) => (
          <ShareRow key={share.id} share={share} />
        ))}
      </RowCard>
    </Section>
  );
}
