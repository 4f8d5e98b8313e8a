import type { Match, MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isSeated } from '@bwalo/core/rules/openSeats';
import { plural } from '@bwalo/core/rules/text';
import { useJoin } from '@/components/find/useJoin';
import { useRequestPayment } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { usePaymentSheet } from '@/hooks/api/payments';
import { Button, type ButtonProps } from '@/shared/Button';
import { Inline } from '@/shared/Layout';
import { toast } from '@/shared/toast';
import { ShareMatchButton } from './ShareMatchButton';

function useMoneyAction(id: string, shares: Match['shares']): ButtonProps | undefined {
  const { run, busy, disabledReason } = useRequestPayment();
  const pay = usePaymentSheet();

  async function requestAll() {
    const result = await run({ id });
    if (result?.refusals.length) toast.error(result.refusals.join('\n'));
    else if (result) toast.done(`Asked ${plural(result.asked, 'player')}`);
  }

  const toRequest = shares.filter(({ actions }) => actions.includes('request')).length;
  if (toRequest > 0)
    return { label: `Request payment (${toRequest})`, onPress: requestAll, busy, disabledReason };
  const toPay = shares.find(({ actions }) => actions.includes('pay'));
  return (
    toPay && {
      label: `${toPay.kind === 'refund' ? 'Refund' : 'Pay'} ${formatKwacha(toPay.amountMwk)}`,
      onPress: () => pay(toPay.id),
      disabledReason,
    }
  );
}

interface Props {
  match: MatchSummary;
  /** With what can be done to each, which only the whole match tells. */
  shares?: Match['shares'];
}

export function MatchFooter({ match, shares = [] }: Props) {
  const me = useMe();
  const join = useJoin(match);
  const isOnOffer = match.isOpen && match.status === 'scheduled' && !isSeated(match, me.id);
  const mainAction = useMoneyAction(match.id, shares) ?? (isOnOffer ? join : undefined);
  return (
    <Inline align="flex-start">
      <ShareMatchButton match={match} grow={!mainAction} />
      {mainAction && <Button grow {...mainAction} />}
    </Inline>
  );
}
