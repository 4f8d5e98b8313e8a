import type { Result } from '@bwalo/core/api/profiles';
import { formatSets } from '@bwalo/core/rules/score';
import { firstName } from '@bwalo/core/rules/text';
import { formatDay } from '@bwalo/core/rules/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeText } from '@/components/scores/ChangeText';
import { radius, tones } from '@/constants/theme';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';

export const ResultRow = memo(function ResultRow({ result }: { result: Result }) {
  const open = useOpenLink();
  const { hasWon, partnerName } = result;
  const tone = hasWon ? 'good' : 'bad';
  return (
    <Row
      title={formatSets(result.sets, result.team)}
      detail={`${formatDay(result.start)}${partnerName ? ` · with ${firstName(partnerName)}` : ''}`}
      leading={
        <View
          role="img"
          aria-label={hasWon ? 'Won' : 'Lost'}
          style={[styles.mark, { backgroundColor: tones[tone].fill }]}
        >
          <Text variant="strong" colour={tone} allowFontScaling={false}>
            {hasWon ? 'W' : 'L'}
          </Text>
        </View>
      }
      trailing={<ChangeText change={result.change} />}
      onPress={() => open({ type: 'match', id: result.matchId })}
    />
  );
});

const styles = StyleSheet.create({
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
