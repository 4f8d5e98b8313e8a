import { MAX_GAMES } from '@bwalo/core/rules/score';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

const USUAL_MOST = 10;
const GUTTER = 2;

function Key({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View style={styles.slot}>
      <Touchable aria-label={label} onPress={onPress} style={styles.key}>
        <Text variant="heading" colour="deep" lines={1}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** One tap for a team's games, where a keyboard couldn't tell 1 from the start of 10. */
export function GamesPad({ onPick }: { onPick: (games: number) => void }) {
  const [most, setMost] = useState(USUAL_MOST);
  return (
    <View role="group" aria-label="Games won" style={styles.pad}>
      {Array.from({ length: most + 1 }, (_, games) => (
        <Key key={games} label={String(games)} onPress={() => onPick(games)} />
      ))}
      {most < MAX_GAMES && <Key label={`${most + 1}+`} onPress={() => setMost(MAX_GAMES)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  slot: { width: '16.66%', padding: GUTTER },
  key: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.mist,
  },
});
