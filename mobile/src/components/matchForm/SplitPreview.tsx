import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { splitCost, splitWays } from '@bwalo/core/rules/split';
import { Note } from '@/shared/Note';

interface Props {
  costMwk: number;
  otherPlayers: number;
  isOpen: boolean;
}

export function SplitPreview({ costMwk, otherPlayers, isOpen }: Props) {
  if (costMwk === 0)
    return <Note icon="gift-outline" title="A free match" text="There is nothing to collect." />;
  if (otherPlayers === 0 && !isOpen) {
    return <Note icon="call-split" title="Just you so far" text="Add players to split the cost." />;
  }
  const ways = splitWays(otherPlayers + 1, isOpen);
  const { eachMwk, organiserMwk } = splitCost(costMwk, ways);
  const collect = `You'll collect ${formatKwacha(costMwk - organiserMwk)}`;
  const ownPart =
    organiserMwk === eachMwk ? 'You pay the club.' : `Your part is ${formatKwacha(organiserMwk)}.`;
  return (
    <Note
      icon="call-split"
      title={`${formatKwacha(eachMwk)} each`}
      text={ways > otherPlayers + 1 ? `${collect} if every seat fills.` : `${ownPart} ${collect}.`}
    />
  );
}
