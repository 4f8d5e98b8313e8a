import { type Four, OTHERS_IN_A_FOUR } from '@bwalo/core/api/find';
import { formatRating } from '@bwalo/core/rules/level';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { FeatureCard } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { StartMatchSheet } from './StartMatchSheet';

interface Props {
  groupId: string;
  players: Four['players'];
  onAdd: () => void;
}

export function FourCard({ groupId, players, onAdd }: Props) {
  const me = useMe();
  const open = useOpenLink();
  const [isInviting, setInviting] = useState(false);
  const seats = [me, ...Array.from({ length: OTHERS_IN_A_FOUR }, (_, seat) => players[seat])];
  return (
    <FeatureCard>
      <Inline gap="xs" align="flex-start">
        {seats.map((player, seat) => (
          <Stack key={seat} gap="xs" grow>
            <Inline justify="center">
              {player ? (
                <Avatar name={player.name} size={52} ringed />
              ) : (
                <Touchable aria-label="Fill this place" onPress={onAdd}>
                  <Avatar name={null} size={52} />
                </Touchable>
              )}
            </Inline>
            <Stack gap="none">
              <Text variant="label" colour="onDark" lines={1} centred>
                {seat === 0 ? 'You' : firstName(player?.name ?? 'Add')}
              </Text>
              {player && (
                <Text variant="caption" colour="onDarkMuted" centred>
                  {formatRating(player.rating)}
                </Text>
              )}
            </Stack>
          </Stack>
        ))}
      </Inline>
      <Inline>
        <Button
          grow
          variant="accent"
          icon="tennis"
          label="Invite all"
          onPress={() => setInviting(true)}
        />
        <Button
          grow
          variant="outlinedOnDark"
          icon="message-text-outline"
          label="Chat"
          onPress={() => open({ type: 'group', id: groupId })}
        />
      </Inline>
      {isInviting && (
        <StartMatchSheet
          title="Invite your four"
          {...{ players, groupId }}
          onClose={() => setInviting(false)}
        />
      )}
    </FeatureCard>
  );
}
