import { formatRating } from '@bwalo/core/rules/level';
import { FeatureCard, RowCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Row } from '@/shared/Row';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { type NamedChange, stepsOfWorking, whose } from './why';

function Level({ label, rating, isNew }: { label: string; rating: number; isNew?: boolean }) {
  return (
    <Stack gap="none" align="center">
      <Text variant="caption" colour="onDarkMuted">
        {label}
      </Text>
      <Text variant="display" colour={isNew ? 'ball' : 'onDark'}>
        {formatRating(rating)}
      </Text>
    </Stack>
  );
}

export function WhySheet({ change, onClose }: { change: NamedChange; onClose: () => void }) {
  return (
    <Sheet title={`${whose(change)} level, worked out`} onClose={onClose}>
      <FeatureCard>
        <Inline justify="space-evenly">
          <Level label="Before" rating={change.before} />
          <Icon name="arrow-right" colour="onDarkMuted" />
          <Level label="After" rating={change.after} isNew />
        </Inline>
      </FeatureCard>
      <RowCard>
        {stepsOfWorking(change).map(({ value, ...step }) => (
          <Row key={step.title} {...step} trailing={<Text variant="heading">{value}</Text>} />
        ))}
      </RowCard>
    </Sheet>
  );
}
