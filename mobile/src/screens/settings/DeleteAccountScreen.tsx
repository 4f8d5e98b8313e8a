import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { DELETED_PLAYER_NAME } from '@bwalo/core/rules/text';
import { useForgetAccount } from '@/hooks/api/auth';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/api/me';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { useConfirm } from '@/shared/Confirm';
import { Facts } from '@/shared/Facts';
import { IconDisc } from '@/shared/Icon';
import { Loaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import { Row } from '@/shared/Row';
import { ScrollBody } from '@/shared/ScrollBody';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';

const CONSEQUENCES = [
  {
    icon: 'delete-outline',
    title: 'What goes',
    detail:
      'Your number, profile, posts, messages, photos and listings, and your seats in coming matches.',
  },
  {
    icon: 'cancel',
    title: 'What ends',
    detail:
      "Tournaments that you organise are cancelled, even running ones, and you stop being any club's admin.",
  },
  {
    icon: 'hand-heart-outline',
    title: 'What is waived',
    detail: 'Every unpaid share, whether you owe it or are owed it.',
  },
  {
    icon: 'history',
    title: 'What stays',
    detail: `Past matches, rating changes and receipts, under the name "${DELETED_PLAYER_NAME}".`,
  },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const preview = useDeletionPreview({});
  const { run, busy, disabledReason } = useDeleteAccount();
  const forgetAccount = useForgetAccount();
  const confirm = useConfirm();

  async function remove() {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: "This can't be undone. Signing in again with your number starts a new one.",
      action: 'Delete for good',
      cancel: 'Keep my account',
      isDestructive: true,
    });
    if (isSure && (await run({}, { done: 'Your account is deleted' }))) await forgetAccount();
  }

  const reason = preview.data?.obstacles.length
    ? 'Settle what is shown above first.'
    : disabledReason;
  return (
    <StackScreen
      title="Delete account"
      subtitle="Read this before you go"
      footer={
        preview.data && (
          <Button
            variant="danger"
            label="Delete my account"
            busy={busy}
            disabledReason={reason}
            onPress={remove}
          />
        )
      }
    >
      <ScrollBody onRefresh={preview.refresh}>
        <Loaded remote={preview}>
          {({ obstacles, owedToMeMwk, iOweMwk }) => (
            <>
              {obstacles.map((obstacle) => (
                <Note key={obstacle} tone="waiting" icon="alert-outline" text={obstacle} />
              ))}
              <Section
                title="Open balances"
                link={{ label: 'Open Money', onPress: () => navigation.navigate('Money') }}
              >
                <Facts
                  facts={{
                    'Owed to you': formatKwacha(owedToMeMwk),
                    'You owe': formatKwacha(iOweMwk),
                  }}
                />
              </Section>
              <RowCard>
                {CONSEQUENCES.map(({ icon, ...row }) => (
                  <Row key={icon} {...row} leading={<IconDisc name={icon} />} />
                ))}
              </RowCard>
            </>
          )}
        </Loaded>
      </ScrollBody>
    </StackScreen>
  );
}
