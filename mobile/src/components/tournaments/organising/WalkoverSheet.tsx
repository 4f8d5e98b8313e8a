import { useSaveResult } from '@/hooks/api/tournaments';
import { MenuCard, type MenuItem } from '@/shared/MenuSheet';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { type FixtureProps, sidesOf } from '../reading';

export function WalkoverSheet(props: FixtureProps & { onClose: () => void }) {
  const { tournament, fixture, onClose } = props;
  const { run } = useSaveResult();
  const items = sidesOf(tournament, fixture).map(({ team, name }): MenuItem => ({
    icon: 'trophy-outline',
    label: name,
    onPress: () =>
      run({ id: fixture.id, walkoverWinnerTeamId: team?.id }, { done: `Walkover to ${name}` }),
  }));
  return (
    <Sheet title="Who gets the walkover?" onClose={onClose}>
      <Text colour="muted">
        Choose the team that is here to play. It counts as 6–0 6–0, and no rating changes.
      </Text>
      <MenuCard {...{ items, onClose }} />
    </Sheet>
  );
}
