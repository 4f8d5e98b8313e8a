import { BrandBackdrop } from '@/components/auth/BrandBackdrop';
import { PhoneAndCode } from '@/components/auth/PhoneAndCode';
import { useSendCode, useVerifyCode } from '@/hooks/api/auth';
import { useClients } from '@/store';

export function SignInScreen() {
  const { http } = useClients();
  const send = useSendCode();
  const verify = useVerifyCode();
  return (
    <BrandBackdrop>
      <PhoneAndCode
        title="Sign in"
        intro="We'll text you a one-time code."
        confirmLabel="Sign in"
        busy={send.busy || verify.busy}
        sendCode={(phone, onError) => send.run({ phone }, { onError })}
        checkCode={async (proof, onError) => {
          const tokens = await verify.run(proof, { onError });
          if (tokens) await http.keepTokens(tokens);
        }}
      />
    </BrandBackdrop>
  );
}
