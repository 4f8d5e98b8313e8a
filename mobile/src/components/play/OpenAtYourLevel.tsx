import { useNavigation } from '@react-navigation/native';
import { findTab } from '@/components/find/findTab';
import { OpenMatchCard } from '@/components/find/OpenMatchCard';
import { useSuggestedMatches } from '@/hooks/api/find';
import { Stack } from '@/shared/Layout';
import { Section } from '@/shared/Section';

export function OpenAtYourLevel() {
  const navigation = useNavigation();
  const matches = useSuggestedMatches().data;
  if (!matches?.length) return null;
  const seeAll = () => navigation.navigate('Tabs', findTab({ segment: 'open' }));
  return (
    <Section title="Open at your level" link={{ label: 'See all', onPress: seeAll }}>
      <Stack>
        {matches.map((match) => (
          <OpenMatchCard key={match.id} match={match} />
        ))}
      </Stack>
    </Section>
  );
}
