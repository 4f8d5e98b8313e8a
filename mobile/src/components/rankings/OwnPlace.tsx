import type { RankedPlayer } from '@bwalo/core/api/rankings';
import { MATCHES_TO_BE_RANKED } from '@bwalo/core/rules/rankings';
import { StyleSheet } from 'react-native';
import { colours, shadows, space } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { Card } from '@/shared/Card';
import { RankingProgress } from './RankingProgress';
import { RankingRow } from './RankingRow';

/** Pinned under the list: the viewer's row, or how near they are to having one. */
export function OwnPlace({ place }: { place: RankedPlayer | null | undefined }) {
  const { ratingMatches } = useMe();
  if (!place && ratingMatches >= MATCHES_TO_BE_RANKED) return null;
  return (
    <Card role="group" aria-label="Your place" style={[styles.pinned, place && styles.row]}>
      {place ? (
        <RankingRow player={place} title="You" />
      ) : (
        <RankingProgress matchCount={ratingMatches} />
      )}
    </Card>
  );
}

const BORDER = 2;
const styles = StyleSheet.create({
  pinned: {
    marginHorizontal: space.lg,
    // The list slides under its rounded top.
    marginTop: -space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.lg - BORDER,
    paddingVertical: space.md,
    borderWidth: BORDER,
    borderColor: colours.primary,
    boxShadow: shadows.raised,
  },
  row: { paddingVertical: 0 },
});
