import type { Order } from '@bwalo/core/api/orders';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatTimeToPay } from '@bwalo/core/rules/shop';
import { firstName } from '@bwalo/core/rules/text';
import { formatDayTime, SECOND } from '@bwalo/core/rules/time';
import { StyleSheet } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { FeatureCard } from '@/shared/Card';
import { Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';

function Hero(props: { label: string; value: string; advice: string; isCode?: boolean }) {
  return (
    <FeatureCard>
      <Stack gap="xs" align="center">
        <Text variant="label" colour="onDark">
          {props.label}
        </Text>
        <Text variant="display" colour="ball" centred style={props.isCode && styles.code}>
          {props.value}
        </Text>
        <Text variant="caption" colour="onDark" centred>
          {props.advice}
        </Text>
      </Stack>
    </FeatureCard>
  );
}

/** What matters most while an order is open: the time left, the pickup code or the money held. */
export function OrderHero({ order, isBuyer }: { order: Order; isBuyer: boolean }) {
  const now = useNow(15 * SECOND);
  const { pickupCode, payBy, share } = order;
  const other = firstName(order.otherName);
  if (order.status === 'reserved') {
    return (
      <Hero
        label={isBuyer ? 'Time left to pay' : `Time left for ${other} to pay`}
        value={formatTimeToPay(payBy, now)}
        advice={`Reserved until ${formatDayTime(payBy)}`}
      />
    );
  }
  if (pickupCode) {
    return (
      <Hero
        isCode
        label="Your pickup code"
        value={`${pickupCode.slice(0, 3)} ${pickupCode.slice(3)}`}
        advice={`It completes the sale, so give it to ${other} only when you have the item in your hands.`}
      />
    );
  }
  if (share.payout !== 'held') return null;
  return (
    <Hero
      label="Held for you"
      value={formatKwacha(share.amountMwk)}
      advice={`Enter ${other}'s code, and it goes to your wallet.`}
    />
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
