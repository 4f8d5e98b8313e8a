import type { Match } from '@bwalo/core/api/matches';
import { firstName } from '@bwalo/core/rules/text';
import { useAcceptSeat } from '@/hooks/api/matches';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { organiserNameOf, useLeave } from './useMatchMenu';

/** For the owner of a number that was added as a guest. */
export function GuestInvitation({ match }: { match: Match }) {
  const { run, ...state } = useAcceptSeat();
  const leave = useLeave();
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading">Is this your match?</Text>
        <Text colour="muted">
          {`${firstName(organiserNameOf(match))} added your number. The others see a guest until you accept or pay.`}
        </Text>
      </Stack>
      <Inline>
        {match.actions.includes('leave') && (
          <Button
            grow
            small
            variant="outlined"
            label="Not my match"
            onPress={() => leave(match, 'Not my match')}
          />
        )}
        <Button
          grow
          small
          label="Accept"
          {...state}
          onPress={() => run({ id: match.id }, { done: "You're in" })}
        />
      </Inline>
    </Card>
  );
}
