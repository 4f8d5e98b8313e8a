import type { Group } from '@bwalo/core/api/chat';
import { plural } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { Avatar } from '@/shared/Avatar';
import { FeatureCard } from '@/shared/Card';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { Sheet } from '@/shared/Sheet';
import { Text, titleVariantFor } from '@/shared/Text';
import { RenameGroupForm } from './RenameGroupForm';

export function GroupCard({ group }: { group: Group }) {
  const [isRenaming, setRenaming] = useState(false);
  const close = () => setRenaming(false);
  return (
    <FeatureCard>
      <Inline gap="md">
        <Avatar name={group.name} size={56} />
        <Stack gap="none" grow>
          <Text variant={titleVariantFor(group.name)} colour="onDark">
            {group.name}
          </Text>
          <Text colour="onDarkMuted">{plural(group.members.length, 'member')}</Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          label="Rename group"
          colour="onDark"
          onPress={() => setRenaming(true)}
        />
      </Inline>
      {group.isRegularFour && (
        <Text colour="onDarkMuted">
          This is a regular four. Its owner chooses its players in Find, under My four.
        </Text>
      )}
      {isRenaming && (
        <Sheet title="Rename group" onClose={close}>
          <RenameGroupForm group={group} onSaved={close} />
        </Sheet>
      )}
    </FeatureCard>
  );
}
