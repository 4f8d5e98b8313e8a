import { CITY_CENTRES } from '@bwalo/core/rules/cities';
import { useSelling } from '@/hooks/api/orders';
import { useCreateListing, useEditListing } from '@/hooks/api/products';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoDrafts } from '@/hooks/usePhotoDrafts';
import { useSearchCity } from '@/hooks/useSearchCity';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import type { ApiError } from '@/services/http';
import { toast } from '@/shared/toast';
import {
  draftOf,
  FORM_FIELDS,
  type ListingFields,
  listingFormSchema,
  newDraft,
} from './listingDraft';

export function useListingForm({ route, navigation }: ScreenProps<'ListingForm'>) {
  const editing = route.params?.editing;
  const cityCentre = CITY_CENTRES[useSearchCity()];
  const pickup = useSelling({}).data?.lastPickup ?? { ...cityCentre, note: '' };
  const form = useZodForm(listingFormSchema, editing ? draftOf(editing) : newDraft(pickup));
  const savedUrls = editing?.photoUrls ?? [];
  const photos = usePhotoDrafts({ initial: savedUrls });
  const markSaved = useDiscardGuard(
    form.formState.isDirty || photos.urls.join() !== savedUrls.join(),
  );
  const create = useCreateListing();
  const edit = useEditListing();

  async function publish(fields: ListingFields) {
    if (photos.failed.length > 0) return toast.error('Retry or remove the photo that failed.');
    if (!photos.areUploaded) return toast.info('Your photos are still uploading.');
    const listing = { ...fields, photoUrls: photos.urls };
    const onError = (error: ApiError) => form.showError(error, FORM_FIELDS);
    const saved = await (editing
      ? edit.run(
          { ...listing, id: editing.id, stockSeen: editing.stock },
          { done: 'Changes saved', onError },
        )
      : create.run(listing, { done: "It's in the shop", onError }));
    if (!saved) return;
    markSaved();
    if (editing) navigation.goBack();
    else navigation.replace('Product', { id: saved.id });
  }

  // Chips and the map can't take focus, so their errors may be off the screen.
  const save = form.handleSubmit(publish, ({ category, pin }) => {
    const message = (category ?? pin)?.message;
    if (message) toast.error(message);
  });

  const { busy, disabledReason } = editing ? edit : create;
  return { form, photos, saveButton: { onPress: save, busy, disabledReason } };
}
