import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { useConfirm } from '@/shared/Confirm';
import { FieldError } from '@/shared/FieldFrame';
import { IconDisc } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { useAppDispatch, useIsOnline } from '@/store';
import { type QueuedWrite, writeRemoved } from '@/store/queueSlice';

/** A write that waits for a connection, or that the server refused. */
export function QueuedWriteCard({ write, children }: { write: QueuedWrite; children?: ReactNode }) {
  const { idempotencyKey, title, detail, form, refusal, wasSent } = write;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const whileWaiting = useIsOnline() ? 'Sending' : 'Will send when online';

  async function discard() {
    const question = {
      title: 'Discard this?',
      message: `${title} won't be sent.`,
      action: 'Discard',
    };
    if (await confirm({ ...question, isDestructive: true })) dispatch(writeRemoved(idempotencyKey));
  }
  const edit = (screen: string, params: object) =>
    navigation.dispatch(StackActions.push(screen, { ...params, replaces: idempotencyKey }));

  const tone = refusal ? 'bad' : 'waiting';
  return (
    <Card>
      <Inline gap="md">
        <IconDisc name={refusal ? 'cloud-alert-outline' : 'cloud-upload-outline'} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="strong" lines={2}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" lines={3}>
              {detail}
            </Text>
          )}
        </Stack>
      </Inline>
      {children}
      <FieldError message={refusal} />
      <Inline gap="none" justify="space-between" wrap>
        <Pill tone={tone} label={refusal ? 'Not sent' : whileWaiting} />
        {!wasSent && (
          <Inline>
            {form && (
              <Button
                small
                variant="text"
                label="Edit"
                onPress={() => edit(form.screen, form.params)}
              />
            )}
            <Button small variant="text" label="Discard" onPress={discard} />
          </Inline>
        )}
      </Inline>
    </Card>
  );
}
