import type { ClubSetup } from '@bwalo/core/api/clubAdmin';
import { SLOT_LENGTHS } from '@bwalo/core/rules/slots';
import { useNavigation } from '@react-navigation/native';
import { asLengthOption } from '@/components/booking/bookingWords';
import { useEditClub } from '@/hooks/api/clubAdmin';
import { Card } from '@/shared/Card';
import { ChoiceChips } from '@/shared/Chip';
import { MapCard } from '@/shared/MapCard';
import { Note } from '@/shared/Note';
import { Section } from '@/shared/Section';
import { SwitchRow } from '@/shared/SwitchRow';
import { Text } from '@/shared/Text';
import { CourtList } from './CourtList';
import { OpeningHours } from './OpeningHours';

export function ClubSettings({ club }: { club: ClubSetup }) {
  const { id, timetable } = club;
  const navigation = useNavigation();
  const { run } = useEditClub();
  const editPage = () => navigation.navigate('ClubPageForm', { club });
  return (
    <>
      <Card>
        <SwitchRow
          label="Take bookings"
          detail="Nothing that you change here touches a booking that is already made."
          value={club.bookable}
          onChange={(bookable) =>
            void run({ id, bookable }, { done: `Bookings are ${bookable ? 'on' : 'off'}` })
          }
        />
      </Card>
      <CourtList club={club} />
      <Section title="Slot length">
        <ChoiceChips
          options={SLOT_LENGTHS.map(asLengthOption)}
          value={timetable.slotMin}
          onChange={(slotMin) =>
            void run({ id, timetable: { ...timetable, slotMin } }, { done: 'Slot length saved' })
          }
        />
        <Text variant="caption">
          Slots run from opening time. A player can book several in a row.
        </Text>
      </Section>
      <OpeningHours club={club} />
      <Section title="Club page" link={{ label: 'Edit page', onPress: editPage }}>
        <Card>
          <Text colour={club.about ? 'text' : 'muted'}>
            {club.about || 'Tell players what your club offers.'}
          </Text>
        </Card>
        {club.pin ? (
          <MapCard pin={club.pin} title={`${club.name}, ${club.city}`} />
        ) : (
          <Note
            icon="map-marker-question-outline"
            text="Set the pin, so that players can find you."
          />
        )}
      </Section>
    </>
  );
}
