import { formatPhone, networkOf } from '@bwalo/core/rules/phone';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/api/me';
import { FeatureCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';

export function WalletCard({ children }: { children: ReactNode }) {
  const { wallet } = useMe();
  return (
    <FeatureCard>
      <Inline gap="md">
        <Icon name="wallet" size={32} colour="ball" />
        <Stack gap="none" grow>
          <Text variant="caption" colour="onDark">
            {networkOf(wallet)}
          </Text>
          <Text variant="title" colour="onDark">
            {formatPhone(wallet)}
          </Text>
        </Stack>
      </Inline>
      {children}
    </FeatureCard>
  );
}
