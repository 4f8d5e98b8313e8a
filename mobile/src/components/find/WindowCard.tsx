import type { Availability } from '@bwalo/core/api/find';
import { formatHours } from '@bwalo/core/rules/freeTime';
import { formatDay, formatNearDay } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useWithdrawWindow } from '@/hooks/api/find';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/shared/Button';
import { FeatureCard } from '@/shared/Card';
import { useConfirm } from '@/shared/Confirm';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { draftOfWindow } from './windowDraft';

/** One of the player's own free times. */
export function WindowCard({ mine }: { mine: Availability }) {
  const { id, city, from } = mine;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const { run } = useWithdrawWindow();

  async function withdraw() {
    const detail = `${formatDay(from)} · ${formatHours(mine)}`;
    const isSure = await confirm({
      title: 'Withdraw this time?',
      message: `Nobody will see you as free on ${detail}.`,
      action: 'Withdraw',
      cancel: 'Keep it',
    });
    if (isSure) await run({ id }, { title: 'Withdrawing a time', detail, done: 'Time withdrawn' });
  }

  return (
    <FeatureCard>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="caption" colour="onDark">
            {`You're free ${formatNearDay(from, now)} in ${city}`}
          </Text>
          <Text variant="display" colour="onDark">
            {formatHours(mine)}
          </Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          label="Change this time"
          colour="onDark"
          onPress={() => navigation.navigate('FreeTime', { id, draft: draftOfWindow(mine) })}
        />
      </Inline>
      <Inline>
        <Button
          grow
          small
          variant="accent"
          label="Post another"
          onPress={() => navigation.navigate('FreeTime')}
        />
        <Button grow small variant="outlinedOnDark" label="Withdraw" onPress={withdraw} />
      </Inline>
    </FeatureCard>
  );
}
