import type { Profile } from '@bwalo/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';
import { ResultRow } from './ResultRow';

export function RecentResults({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { id, name, recentResults, matchCount } = profile;
  const seeAll = {
    label: 'All results',
    onPress: () => navigation.navigate('Results', { id, name }),
  };
  return (
    <Section title="Recent results" link={matchCount > recentResults.length ? seeAll : undefined}>
      <RowCard>
        {recentResults.map((result) => (
          <ResultRow key={result.matchId} result={result} />
        ))}
        {recentResults.length === 0 && (
          <Row
            title="No results yet"
            detail="A match shows here once its score is confirmed."
            leading={<IconDisc name="scoreboard-outline" />}
          />
        )}
      </RowCard>
    </Section>
  );
}
