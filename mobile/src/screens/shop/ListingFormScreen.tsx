import { PhotosField } from '@/components/photos/PhotosField';
import { ListingFormFields } from '@/components/selling/ListingFormFields';
import { useListingForm } from '@/components/selling/useListingForm';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function ListingFormScreen(props: ScreenProps<'ListingForm'>) {
  const isEditing = !!props.route.params?.editing;
  const { form, photos, saveButton } = useListingForm(props);
  return (
    <StackScreen
      title={isEditing ? 'Edit listing' : 'New listing'}
      subtitle="Buyers pay first, then collect"
      footer={<Button label={isEditing ? 'Save changes' : 'Publish listing'} {...saveButton} />}
    >
      <ScrollBody>
        <PhotosField drafts={photos} hint="Up to four. The first is the cover." />
        <ListingFormFields control={form.control} isEditing={isEditing} />
      </ScrollBody>
    </StackScreen>
  );
}
