import type { MatchSummary } from '@bwalo/core/api/matches';
import { usePlatform } from '@/services/platform';
import { Button } from '@/shared/Button';
import { summaryText } from './matchMoney';

export function ShareMatchButton({ match, grow }: { match: MatchSummary; grow: boolean }) {
  const { share } = usePlatform().device;
  return (
    <Button
      grow={grow}
      variant="outlined"
      icon="share-variant-outline"
      label="Share"
      onPress={() => share(summaryText(match))}
    />
  );
}
