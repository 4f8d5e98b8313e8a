import type { Share } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useMe } from '@/hooks/api/me';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { IconDisc } from '@/shared/Icon';
import { Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { ShareStatusPill } from './ShareStatusPill';

const DISCS = {
  pending: { name: 'wallet-outline' },
  requested: { name: 'cellphone-key' },
  paid: { name: 'check-bold', tone: 'good' },
  failed: { name: 'alert-outline', tone: 'bad' },
  waived: { name: 'hand-heart-outline', tone: 'neutral' },
} as const;

export function ShareHero({ share }: { share: Share }) {
  const isPayer = share.payerId === useMe().id;
  const isNarrow = useIsNarrow();
  return (
    <Stack gap="sm" align="center" aria-live="polite">
      <IconDisc size={isNarrow ? 48 : 68} {...DISCS[share.status]} />
      <Stack gap="none" align="center">
        <Text variant="display">{formatKwacha(share.amountMwk)}</Text>
        <Text colour="muted" centred>
          {isPayer ? `to ${share.payeeName}` : `from ${share.payerName}`}
        </Text>
      </Stack>
      <ShareStatusPill share={share} />
    </Stack>
  );
}
