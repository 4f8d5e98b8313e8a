import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { Avatar } from '@/shared/Avatar';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import type { MoneyEffect } from './effectsOnMoney';

function describe({ outstanding, paidMwk, priceMwk, isOrganiser }: MoneyEffect): string {
  if (isOrganiser) return `Your part becomes ${formatKwacha(priceMwk)}`;
  const amount = formatKwacha(outstanding.amountMwk);
  if (paidMwk === 0) return outstanding.amountMwk > 0 ? `Will owe ${amount}` : 'Will owe nothing';
  const paid = `Paid ${formatKwacha(paidMwk)}`;
  if (outstanding.amountMwk === 0) return `${paid} · settled`;
  return outstanding.kind === 'refund'
    ? `${paid} · you refund ${amount}`
    : `${paid} · will owe ${amount} more`;
}

/** Shown to the organiser before they confirm a change. */
export function MoneyEffects({ effects }: { effects: MoneyEffect[] }) {
  return (
    <RowCard>
      {effects.map((effect, index) => (
        <Row
          key={index}
          title={effect.isOrganiser ? 'You' : effect.name}
          detail={describe(effect)}
          leading={<Avatar name={effect.name} />}
        />
      ))}
    </RowCard>
  );
}
