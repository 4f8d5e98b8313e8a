import type { FollowEntry } from '@bwalo/core/api/profiles';
import type { ReactNode } from 'react';
import { useOpenLink } from '@/navigation/useOpenLink';
import { IconDisc } from '@/shared/Icon';
import { Row } from '@/shared/Row';

interface Props {
  club: Pick<FollowEntry, 'id' | 'name' | 'city'>;
  action?: ReactNode;
}

export function ClubRow({ club: { id, name, city }, action }: Props) {
  const open = useOpenLink();
  return (
    <Row
      title={name}
      detail={`Club · ${city}`}
      leading={<IconDisc name="map-marker-outline" />}
      action={action}
      chevron={!action}
      onPress={() => open({ type: 'club', id })}
    />
  );
}
