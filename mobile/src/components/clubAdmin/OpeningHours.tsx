import type { ClubSetup } from '@bwalo/core/api/clubAdmin';
import { WEEKDAYS } from '@bwalo/core/rules/slots';
import { useState } from 'react';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { HoursForm } from './HoursForm';

export function OpeningHours({ club }: { club: ClubSetup }) {
  const [weekday, setWeekday] = useState<number>();
  const close = () => setWeekday(undefined);
  return (
    <Section title="Opening hours">
      <RowCard>
        {WEEKDAYS.map((name, index) => {
          const hours = club.timetable.week[index];
          return (
            <Row
              key={name}
              title={name}
              trailing={
                <Text colour={hours ? 'text' : 'muted'}>
                  {hours ? `${hours.opens}–${hours.closes}` : 'Closed'}
                </Text>
              }
              chevron
              onPress={() => setWeekday(index)}
            />
          );
        })}
      </RowCard>
      {weekday !== undefined && (
        <Sheet title={`${WEEKDAYS[weekday]}s`} onClose={close}>
          <HoursForm {...{ club, weekday }} onDone={close} />
        </Sheet>
      )}
    </Section>
  );
}
