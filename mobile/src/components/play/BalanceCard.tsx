import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useBalances } from '@/hooks/api/payments';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Button } from '@/shared/Button';
import { FeatureCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

export function BalanceCard() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const balances = useBalances({}).data;
  const owed = balances ? formatKwacha(balances.owedToMeMwk) : 'MWK …';
  const owing = balances ? formatKwacha(balances.iOweMwk) : 'MWK …';
  return (
    <FeatureCard>
      <Touchable
        aria-label={`Money. Owed to you ${owed}. You owe ${owing}.`}
        onPress={() => navigation.navigate('Money')}
        style={styles.totals}
      >
        <Inline grow wrap justify="space-between">
          <Stack gap="none">
            <Text variant="caption" colour="onDark">
              Owed to you
            </Text>
            <Text variant={isNarrow ? 'title' : 'display'} colour="onDark">
              {owed}
            </Text>
          </Stack>
          <Stack gap="none">
            <Text variant="caption" colour="onDark">
              You owe
            </Text>
            <Text variant={isNarrow ? 'strong' : 'heading'} colour="onDark">
              {owing}
            </Text>
          </Stack>
        </Inline>
        <Icon name="chevron-right" colour="onDark" />
      </Touchable>
      <Inline>
        <Button
          grow
          variant="accent"
          icon={isNarrow ? undefined : 'plus'}
          label="Add match"
          onPress={() => navigation.navigate('MatchForm')}
        />
        <Button
          grow
          variant="outlinedOnDark"
          label="Book court"
          onPress={() => navigation.navigate('BookCourt')}
        />
      </Inline>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
