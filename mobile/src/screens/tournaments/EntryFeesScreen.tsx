import type { Share } from '@bwalo/core/api/payments';
import { formatKwacha, totalMwk } from '@bwalo/core/rules/kwacha';
import { isUnpaid, paidSoFarMwk } from '@bwalo/core/rules/shares';
import { plural } from '@bwalo/core/rules/text';
import { ShareRow } from '@/components/money/ShareRow';
import { FillBar } from '@/components/tournaments/FillBar';
import { useFees, useRequestFees, useTournament } from '@/hooks/api/tournaments';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { EmptyState } from '@/shared/EmptyState';
import { Stack } from '@/shared/Layout';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';
import { Text } from '@/shared/Text';
import { toast } from '@/shared/toast';

function Takings({ shares }: { shares: Share[] }) {
  const unpaid = (kind: Share['kind']) =>
    totalMwk(shares.filter((share) => share.kind === kind && isUnpaid(share)));
  const [toCollectMwk, toRefundMwk] = [unpaid('share'), unpaid('refund')];
  const collectedMwk = paidSoFarMwk(shares.filter(({ settledBy }) => settledBy !== 'own'));
  const [headline = 'All settled', ...rest] = [
    toCollectMwk > 0 && `${formatKwacha(toCollectMwk)} to collect`,
    toRefundMwk > 0 && `${formatKwacha(toRefundMwk)} to refund`,
  ].filter(Boolean);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="title" aria-live="polite">
          {headline}
        </Text>
        <Text variant="caption">
          {[`${formatKwacha(collectedMwk)} collected`, ...rest].join(' · ')}
        </Text>
      </Stack>
      <FillBar fraction={1 - shares.filter(isUnpaid).length / shares.length} />
    </Card>
  );
}

export function EntryFeesScreen({ route }: ScreenProps<'EntryFees'>) {
  const { id } = route.params;
  const fees = useFees({ id });
  const { run, ...state } = useRequestFees();
  const shares = fees.data?.items
    .filter(({ settledBy }) => settledBy !== 'void')
    .sort((a, b) => Number(isUnpaid(b)) - Number(isUnpaid(a)));
  const toAsk = shares?.filter(({ actions }) => actions.includes('request')).length;

  async function askEveryone() {
    const { asked, refusals } = (await run({ id })) ?? {};
    if (refusals?.length)
      toast.error(`${plural(refusals.length, 'player')} not asked. ${refusals[0]}`);
    else if (asked) toast.done(`Asked ${plural(asked, 'player')}`);
  }

  return (
    <StackScreen
      title="Entry fees"
      subtitle={useTournament({ id }).data?.name}
      footer={
        !!toAsk && <Button label={`Request payment (${toAsk})`} onPress={askEveryone} {...state} />
      }
    >
      <PagedList
        layout="rows"
        list={{ ...fees, data: shares }}
        keyOf={(share) => share.id}
        renderItem={(share) => <ShareRow share={share} />}
        header={!!shares?.length && <Takings shares={shares} />}
        empty={
          <EmptyState
            icon="cash-multiple"
            title="Nothing to collect"
            text="When a team enters and there is a fee, each player's half shows here."
          />
        }
      />
    </StackScreen>
  );
}
