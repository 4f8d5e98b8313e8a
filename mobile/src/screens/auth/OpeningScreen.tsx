import { BrandBackdrop } from '@/components/auth/BrandBackdrop';
import { useSignOut } from '@/hooks/api/auth';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';
import type { Remote } from '@/shared/remote';

/** Shown while the account is first loaded, and if it can't be. */
export function OpeningScreen({ account: { error, refresh } }: { account: Remote<unknown> }) {
  const signOut = useSignOut();
  return (
    <BrandBackdrop>
      {error && (
        <>
          <Note tone="bad" icon="alert-circle-outline" text={error.message} />
          <Button label="Retry" icon="refresh" onPress={refresh} />
          <Button label="Sign out" variant="outlined" onPress={signOut} />
        </>
      )}
    </BrandBackdrop>
  );
}
