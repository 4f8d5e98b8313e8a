import type { Player } from '@bwalo/core/api/players';
import { formatRating } from '@bwalo/core/rules/level';
import type { ReactNode } from 'react';
import { Avatar } from '@/shared/Avatar';
import { Row } from '@/shared/Row';

interface Props {
  player: Pick<Player, 'name' | 'rating' | 'city'>;
  action?: ReactNode;
  onPress?: () => unknown;
}

export function PlayerRow({ player: { name, rating, city }, ...row }: Props) {
  const detail = [`Level ${formatRating(rating)}`, city].filter(Boolean).join(' · ');
  return <Row title={name} detail={detail} leading={<Avatar name={name} />} {...row} />;
}
