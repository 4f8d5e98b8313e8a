import type { Club } from '@bwalo/core/api/clubs';
import type { City } from '@bwalo/core/rules/cities';
import { useState } from 'react';
import { useClubs, useClubSearch } from '@/hooks/api/clubs';
import { useSearchText } from '@/hooks/useSearchText';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import type { FieldProps } from '@/shared/FieldFrame';
import { IconDisc } from '@/shared/Icon';
import { PagedList } from '@/shared/PagedList';
import { PickerField } from '@/shared/PickerField';
import { Row } from '@/shared/Row';
import { SearchField } from '@/shared/SearchField';
import { Sheet } from '@/shared/Sheet';
import { AddClubForm } from './AddClubForm';

interface ChooserProps {
  /** Where a missing club is most likely to be. */
  city: City | null | undefined;
  onChange: (club: Club) => void;
}

function ClubChooser({ city, onChange }: ChooserProps) {
  const { text, setText, query } = useSearchText();
  const [isAdding, setAdding] = useState(false);
  const all = useClubs({});
  const found = useClubSearch(query ? { q: query } : null);
  if (isAdding) return <AddClubForm name={text} city={city ?? undefined} onAdded={onChange} />;
  return (
    <PagedList
      layout="rows"
      list={query ? found : all}
      keyOf={(club) => club.id}
      header={<SearchField label="Search clubs" value={text} onChangeText={setText} />}
      renderItem={(club) => (
        <Row
          title={club.name}
          detail={club.city}
          leading={<IconDisc name="map-marker-outline" />}
          onPress={() => onChange(club)}
        />
      )}
      empty={
        <EmptyState
          icon="map-marker-question-outline"
          title="No club found"
          text="Add it by name, and it is there for everyone."
        />
      }
      footer={
        <Button
          label="Add a missing club"
          icon="plus"
          variant="outlined"
          onPress={() => setAdding(true)}
        />
      }
    />
  );
}

export function ClubField({
  value,
  onChange,
  city,
  ...field
}: FieldProps & ChooserProps & { value: Club | null }) {
  return (
    <PickerField
      {...field}
      icon="map-marker-outline"
      placeholder="Choose a club"
      value={value?.name}
      picker={(close) => (
        <Sheet tall title="Choose a club" onClose={close}>
          <ClubChooser
            city={city}
            onChange={(club) => {
              close();
              onChange(club);
            }}
          />
        </Sheet>
      )}
    />
  );
}
