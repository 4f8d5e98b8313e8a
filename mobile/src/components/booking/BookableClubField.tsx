import type { Club } from '@bwalo/core/api/clubs';
import { Icon, IconDisc } from '@/shared/Icon';
import { PagedList } from '@/shared/PagedList';
import { PickerField } from '@/shared/PickerField';
import type { RemoteList } from '@/shared/remote';
import { Row } from '@/shared/Row';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';

interface Props {
  clubs: RemoteList<Club>;
  value: Club | undefined;
  onChange: (club: Club) => void;
}

export function BookableClubField({ clubs, value, onChange }: Props) {
  return (
    <PickerField
      label="Club"
      hideLabel
      icon="map-marker-outline"
      placeholder="Choose a club"
      value={value?.name}
      picker={(close) => (
        <Sheet tall title="Choose a club" onClose={close}>
          <PagedList
            layout="rows"
            list={clubs}
            keyOf={(club) => club.id}
            renderItem={(club) => (
              <Row
                title={club.name}
                detail={club.city}
                leading={<IconDisc name="map-marker-outline" />}
                trailing={club.id === value?.id && <Icon name="check" />}
                onPress={() => {
                  close();
                  onChange(club);
                }}
              />
            )}
            empty={null}
            footer={
              <Text variant="caption" centred>
                Only clubs that take bookings in Bwalo are listed.
              </Text>
            }
          />
        </Sheet>
      )}
    />
  );
}
