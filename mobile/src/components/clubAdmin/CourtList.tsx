import type { Court } from '@bwalo/core/api/bookings';
import type { ClubSetup } from '@bwalo/core/api/clubAdmin';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useState } from 'react';
import { CourtThumbnail } from '@/components/booking/CourtThumbnail';
import { Avatar } from '@/shared/Avatar';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { CourtForm } from './CourtForm';

export function CourtList({ club }: { club: ClubSetup }) {
  const [form, setForm] = useState<{ court?: Court }>();
  const close = () => setForm(undefined);
  return (
    <Section title="Courts and prices">
      <RowCard>
        {club.courts.map((court) => (
          <Row
            key={court.id}
            title={court.name}
            detail={`${formatKwacha(court.pricePerHourMwk)} an hour`}
            leading={<CourtThumbnail />}
            chevron
            onPress={() => setForm({ court })}
          />
        ))}
        <Row
          title="Add a court"
          titleColour="primary"
          leading={<Avatar name={null} />}
          onPress={() => setForm({})}
        />
      </RowCard>
      {form && (
        <Sheet title={form.court ? 'Edit court' : 'Add a court'} onClose={close}>
          <CourtForm club={club} court={form.court} onDone={close} />
        </Sheet>
      )}
    </Section>
  );
}
