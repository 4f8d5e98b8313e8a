import { CITIES } from '@bwalo/core/rules/cities';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useSearchCity } from '@/hooks/useSearchCity';
import { Icon } from '@/shared/Icon';
import { OptionSheet } from '@/shared/MenuSheet';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { useAppDispatch, useAppSelector } from '@/store';
import { cityChosen } from '@/store/citySlice';

/** Shows where the player is looking, and changes it. Where they are and their home come first. */
export function CityButton() {
  const dispatch = useAppDispatch();
  const current = useSearchCity();
  const located = useAppSelector(({ city }) => city.located);
  const home = useMe().city;
  const [isChoosing, setChoosing] = useState(false);
  const options = [...new Set([located ?? [], home ?? [], CITIES].flat())].map((city) => {
    const remark = city === located ? 'Near you' : city === home && 'Your city';
    return { value: city, label: remark ? `${city} · ${remark}` : city };
  });
  return (
    <>
      <Touchable
        aria-label={`City: ${current}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Icon name={current === located ? 'crosshairs-gps' : 'map-marker-outline'} size={18} />
        <Text variant="strong" colour="primary">
          {current}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isChoosing && (
        <OptionSheet
          title="Where do you want to play?"
          options={options}
          value={current}
          onChange={(city) => dispatch(cityChosen(city))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    marginVertical: -space.md,
  },
});
