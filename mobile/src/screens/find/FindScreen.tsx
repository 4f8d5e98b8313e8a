import { levelRangeAround } from '@bwalo/core/rules/level';
import { formatLevelRange } from '@bwalo/core/rules/openSeats';
import { StyleSheet, View } from 'react-native';
import { Available } from '@/components/find/Available';
import { useFindParams } from '@/components/find/findTab';
import { MyFour } from '@/components/find/MyFour';
import { OpenMatches } from '@/components/find/OpenMatches';
import { TabScreen } from '@/components/layout/TabScreen';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocateCity, useSearchCity } from '@/hooks/useSearchCity';
import { ChoiceChips } from '@/shared/Chip';

const SEGMENTS = [
  { value: 'open', label: 'Open matches', Content: OpenMatches },
  { value: 'four', label: 'My four', Content: MyFour },
  { value: 'available', label: 'Available', Content: Available },
] as const;
const NARROW_SEGMENTS = [{ ...SEGMENTS[0], label: 'Open' }, ...SEGMENTS.slice(1)];

export function FindScreen() {
  const { segment, show } = useFindParams();
  const { value, Content } = SEGMENTS.find((one) => one.value === segment) ?? SEGMENTS[0];
  const levels = formatLevelRange(levelRangeAround(useMe().rating));
  const isNarrow = useIsNarrow();
  useLocateCity();
  return (
    <TabScreen
      title="Find a game"
      subtitle={`${useSearchCity()}${isNarrow ? '\n' : ' · '}Level ${levels}`}
    >
      <View style={styles.segments}>
        <ChoiceChips
          options={isNarrow ? NARROW_SEGMENTS : SEGMENTS}
          value={value}
          onChange={(next) => show({ segment: next })}
        />
      </View>
      <Content />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
