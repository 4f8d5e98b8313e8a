import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { useState } from 'react';
import { DrawnTournament } from '@/components/tournaments/detail/DrawnTournament';
import type { OpenSheet } from '@/components/tournaments/detail/openSheet';
import { shareText } from '@/components/tournaments/detail/shareText';
import { TournamentSheets } from '@/components/tournaments/detail/TournamentSheets';
import { UndrawnTournament } from '@/components/tournaments/detail/UndrawnTournament';
import { useMainAction } from '@/components/tournaments/detail/useMainAction';
import { useTournamentMenu } from '@/components/tournaments/detail/useTournamentMenu';
import { useTournament } from '@/hooks/api/tournaments';
import { useWatch } from '@/hooks/useWatch';
import type { ScreenProps } from '@/navigation/screens';
import { usePlatform } from '@/services/platform';
import { Button } from '@/shared/Button';
import { NotLoaded } from '@/shared/Loaded';
import { MenuSheet } from '@/shared/MenuSheet';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

interface Props {
  tournament: Tournament;
  refresh: () => Promise<void>;
}

function LoadedTournament({ tournament, refresh }: Props) {
  const { share } = usePlatform().device;
  const [sheet, show] = useState<OpenSheet>();
  const menu = useTournamentMenu(tournament, show);
  const mainAction = useMainAction(tournament, show);
  const { name, club, teams, matches } = tournament;
  const isDrawn = matches.length > 0;
  const Body = isDrawn ? DrawnTournament : UndrawnTournament;
  return (
    <StackScreen
      title={name}
      subtitle={`${club.name} · ${isDrawn ? `${teams.length} teams` : club.city}`}
      actions={[
        {
          icon: 'share-variant-outline',
          label: 'Share',
          onPress: () => share(shareText(tournament)),
        },
        menu.length > 0 && {
          icon: 'dots-vertical',
          label: 'Tournament options',
          onPress: () => show({ kind: 'menu' }),
        },
      ]}
      footer={mainAction && <Button {...mainAction} />}
    >
      <Body {...{ tournament, refresh, show }} />
      {sheet?.kind === 'menu' ? (
        <MenuSheet title="This tournament" items={menu} onClose={() => show(undefined)} />
      ) : (
        sheet && <TournamentSheets {...{ tournament, sheet, show }} />
      )}
    </StackScreen>
  );
}

export function TournamentScreen({ route }: ScreenProps<'Tournament'>) {
  const { id } = route.params;
  const remote = useTournament({ id });
  useWatch(id);
  if (remote.data) return <LoadedTournament tournament={remote.data} refresh={remote.refresh} />;
  return (
    <StackScreen title="Tournament">
      <ScrollBody>
        <NotLoaded remote={remote} />
      </ScrollBody>
    </StackScreen>
  );
}
