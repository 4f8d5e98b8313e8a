import type { GroupSummary } from '@bwalo/core/api/chat';
import type { MatchSummary } from '@bwalo/core/api/matches';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useChats, useSendMessage } from '@/hooks/api/chat';
import { usePlatform } from '@/services/platform';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { MenuCard, type MenuItem } from '@/shared/MenuSheet';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { summaryText, whenOf } from './matchMoney';

/** Offers the player's groups beside the phone's share sheet, or goes straight to that if they have none. */
export function ShareMatchButton({ match, grow }: { match: MatchSummary; grow: boolean }) {
  const { share } = usePlatform().device;
  const groups = useChats();
  const send = useSendMessage();
  const [isChoosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);

  const outside: MenuItem = {
    icon: 'share-variant-outline',
    label: 'WhatsApp and other apps',
    onPress: () => share(summaryText(match)),
  };

  function sendTo({ id: groupId, name }: GroupSummary) {
    close();
    return send.run(
      { id: randomUUID(), groupId, matchId: match.id },
      {
        title: `Match card to ${name}`,
        detail: `${match.club.name} · ${whenOf(match)}`,
        done: `Sent to ${name}`,
      },
    );
  }

  return (
    <>
      <Button
        grow={grow}
        variant="outlined"
        icon="share-variant-outline"
        label="Share"
        onPress={groups.data?.length ? () => setChoosing(true) : outside.onPress}
      />
      {isChoosing && (
        <Sheet title="Share this match" onClose={close}>
          <MenuCard items={[outside]} onClose={close} />
          <Section title="Send to a group">
            <RowCard>
              {groups.data?.map((group) => (
                <Row
                  key={group.id}
                  title={group.name}
                  leading={<Avatar name={group.name} />}
                  trailing={<Icon name="send-outline" />}
                  onPress={() => sendTo(group)}
                />
              ))}
            </RowCard>
            {groups.hasMore && (
              <Button variant="text" label="More groups" onPress={() => groups.loadMore?.()} />
            )}
          </Section>
        </Sheet>
      )}
    </>
  );
}
