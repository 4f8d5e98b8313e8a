import type { ReactNode } from 'react';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text, titleVariantFor } from '@/shared/Text';

export const PORTRAIT_SIZE = 60;

interface Props {
  portrait: ReactNode;
  name: string;
  detail: string;
  action: ReactNode;
  children: ReactNode;
}

/** The head of a profile or a club's page. On a narrow phone its button takes a line of its own. */
export function IdentityCard({ portrait, name, detail, action, children }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Inline gap="md">
        {portrait}
        <Stack gap="none" grow>
          <Text variant={titleVariantFor(name)} role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="caption">{detail}</Text>
        </Stack>
        {!isNarrow && action}
      </Inline>
      {children}
      {isNarrow && action}
    </Card>
  );
}
