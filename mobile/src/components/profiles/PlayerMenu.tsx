import type { Profile } from '@bwalo/core/api/profiles';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlock } from '@/hooks/api/players';
import { MenuSheet } from '@/shared/MenuSheet';

export function PlayerMenu({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const block = useBlock();
  const [isReporting, setReporting] = useState(false);
  if (isReporting)
    return <ReportSheet target={{ type: 'player', id: profile.id }} onClose={onClose} />;
  return (
    <MenuSheet
      title={profile.name}
      onClose={onClose}
      items={[
        {
          icon: 'flag-outline',
          label: `Report ${firstName(profile.name)}`,
          detail: "They won't be told",
          staysOpen: true,
          onPress: () => setReporting(true),
        },
        !profile.isBlocked && {
          icon: 'account-cancel-outline',
          label: `Block ${firstName(profile.name)}`,
          isDestructive: true,
          onPress: () => block(profile),
        },
      ]}
    />
  );
}
