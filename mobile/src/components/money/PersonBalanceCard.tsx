import type { PersonBalance } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { plural } from '@bwalo/core/rules/text';
import { AvatarIfRoom } from '@/shared/Avatar';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';
import { ShareRow } from './ShareRow';

export function PersonBalanceCard({
  person: { name, totalMwk, shareCount, shares },
}: {
  person: PersonBalance;
}) {
  const notShown = shareCount > shares.length ? `, oldest ${shares.length} shown` : '';
  return (
    <RowCard>
      <Row
        title={name}
        detail={`${plural(shareCount, 'share')}${notShown}`}
        leading={<AvatarIfRoom name={name} />}
        trailing={<Text variant="heading">{formatKwacha(totalMwk)}</Text>}
      />
      {shares.map((share) => (
        <ShareRow key={share.id} share={share} underPerson />
      ))}
    </RowCard>
  );
}
