import type { Result } from '@bwalo/core/api/profiles';
import { formatInMalawi } from '@bwalo/core/rules/time';
import { StyleSheet } from 'react-native';
import { ResultRow } from '@/components/profiles/ResultRow';
import { space } from '@/constants/theme';
import { useResults } from '@/hooks/api/profiles';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';
import { Text } from '@/shared/Text';

const monthOf = (result?: Result) => result && formatInMalawi(result.start, 'MMMM yyyy');

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { id, name } = route.params;
  const list = useResults({ id });
  return (
    <StackScreen title="Results" subtitle={name}>
      <PagedList
        layout="rows"
        list={list}
        keyOf={({ matchId }) => matchId}
        renderItem={(result, index) => (
          <>
            {monthOf(result) !== monthOf(list.data?.[index - 1]) && (
              <Text
                variant="label"
                colour="primary"
                role="heading"
                aria-level={2}
                style={styles.month}
              >
                {monthOf(result)}
              </Text>
            )}
            <ResultRow result={result} />
          </>
        )}
        empty={
          <EmptyState
            icon="scoreboard-outline"
            title="No results yet"
            text="A match shows here once its score is confirmed."
          >
            <Button
              icon="plus"
              label="Add match"
              onPress={() => navigation.navigate('MatchForm')}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ month: { marginTop: space.lg } });
