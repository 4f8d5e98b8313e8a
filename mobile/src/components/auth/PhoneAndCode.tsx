import { oneTimeCode, RESEND_SECONDS } from '@bwalo/core/api/auth';
import { phone } from '@bwalo/core/api/fields';
import { formatPhone } from '@bwalo/core/rules/phone';
import { SECOND } from '@bwalo/core/rules/time';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useZodForm } from '@/hooks/useZodForm';
import type { ApiError } from '@/services/http';
import { Button } from '@/shared/Button';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Text } from '@/shared/Text';
import { FormTextField, inputKinds } from '@/shared/TextField';

type OnError = (error: ApiError) => void;

interface Props {
  title: string;
  intro: string;
  confirmLabel: string;
  busy: boolean;
  /** Gives undefined if no code went out. */
  sendCode: (phone: string, onError: OnError) => Promise<unknown>;
  checkCode: (proof: { phone: string; code: string }, onError: OnError) => Promise<unknown>;
}

function ResendButton({ onPress }: { onPress: () => void }) {
  const [wait, setWait] = useState(RESEND_SECONDS);
  useEffect(() => {
    const allowedAt = Date.now() + RESEND_SECONDS * SECOND;
    const timer = setInterval(
      () => setWait(Math.max(0, Math.ceil((allowedAt - Date.now()) / SECOND))),
      SECOND / 2,
    );
    return () => clearInterval(timer);
  }, []);
  const countdown = wait > 0 ? `Resend in ${wait} s` : undefined;
  return (
    <Button
      small
      variant="text"
      label={countdown ?? 'Resend code'}
      disabledReason={countdown}
      onPress={onPress}
    />
  );
}

/** Proves a number with a texted code, for signing in and for changing the wallet. */
export function PhoneAndCode({ title, intro, confirmLabel, busy, sendCode, checkCode }: Props) {
  const phoneForm = useZodForm(z.object({ phone }), { phone: '' });
  const codeForm = useZodForm(z.object({ code: oneTimeCode }), { code: '' });
  const [sent, setSent] = useState<{ phone: string; count: number }>();
  const [retry, setRetry] = useState<'send' | 'check'>();

  const onError = (step: 'send' | 'check') => (error: ApiError) => {
    if (error.code === 'offline') setRetry(step);
    else if (sent) codeForm.setError('code', error);
    else phoneForm.setError('phone', error);
  };
  const send = phoneForm.submit(async ({ phone: number }) => {
    setRetry(undefined);
    if (!(await sendCode(number, onError('send')))) return;
    codeForm.reset();
    setSent({ phone: number, count: (sent?.count ?? 0) + 1 });
  });
  const check = codeForm.submit(async ({ code }) => {
    setRetry(undefined);
    if (sent && !busy) await checkCode({ phone: sent.phone, code }, onError('check'));
  });

  return (
    <Stack gap="lg">
      <Stack gap="none">
        <Text variant="title" role="heading" aria-level={2}>
          {sent ? 'Enter the code' : title}
        </Text>
        <Text colour="muted">
          {sent ? `We texted six digits to ${formatPhone(sent.phone)}.` : intro}
        </Text>
      </Stack>
      {sent ? (
        <FormTextField
          key="code"
          control={codeForm.control}
          name="code"
          label="Code"
          hideLabel
          autoFocus
          {...inputKinds.code}
          onChangeText={(text) => oneTimeCode.safeParse(text).success && check()}
          onSubmitEditing={check}
        />
      ) : (
        <FormTextField
          control={phoneForm.control}
          name="phone"
          label="Phone number"
          hideLabel
          {...inputKinds.phone}
          onSubmitEditing={send}
        />
      )}
      {retry ? (
        <>
          <Note tone="bad" icon="wifi-off" title="Can't connect" text="Check your data or Wi-Fi." />
          <Button label="Retry" icon="refresh" onPress={retry === 'send' ? send : check} />
        </>
      ) : (
        <Button
          label={sent ? confirmLabel : 'Send code'}
          busy={busy}
          onPress={sent ? check : send}
        />
      )}
      {sent && (
        <Inline justify="space-between">
          <Button small variant="text" label="Change number" onPress={() => setSent(undefined)} />
          <ResendButton key={sent.count} onPress={send} />
        </Inline>
      )}
    </Stack>
  );
}
