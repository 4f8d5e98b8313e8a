import { MAX_PHOTOS } from '@bwalo/core/api/media';
import { isUploaded, PHOTO_FAULTS } from '@bwalo/core/rules/photos';
import { plural } from '@bwalo/core/rules/text';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { compress, faultOf, type PhotoSource, pickPhotos } from '@/services/photos';
import { usePlatform } from '@/services/platform';
import { useAppDispatch, useAppSelector } from '@/store';
import { uploadPhoto } from '@/store/uploadPhoto';
import type { Upload } from '@/store/uploadsSlice';

const PICKER_FAULTS: Record<PhotoSource, string> = {
  library: "That file can't be opened. Choose a JPEG or PNG photo.",
  camera: "The camera can't be opened. Choose a photo instead.",
};

export interface PhotoDraft extends Upload {
  uri: string;
}

/** The photos of a form. Each starts to upload as soon as it is picked. */
export function usePhotoDrafts({ max = MAX_PHOTOS, initial = [] as string[] } = {}) {
  const dispatch = useAppDispatch();
  const { photoFiles } = usePlatform().device;
  const uploads = useAppSelector((state) => state.uploads);
  const [first] = useState(initial);
  const [uris, setUris] = useState(first);
  const [preparingCount, setPreparingCount] = useState(0);
  const [denied, setDenied] = useState<PhotoSource>();
  const [fault, setFault] = useState<string>();

  const photos = uris.map((uri): PhotoDraft =>
    isUploaded(uri) ? { uri, url: uri } : { uri, ...uploads[uri] },
  );
  const room = max - uris.length - preparingCount;

  const urls = useAppSelector(
    (state) => uris.map((uri) => state.uploads[uri]?.url ?? uri),
    shallowEqual,
  );

  useEffect(() => {
    for (const uri of first) if (!isUploaded(uri)) void dispatch(uploadPhoto(uri));
  }, [dispatch, first]);

  async function take(asset: ImagePickerAsset) {
    const refusal = await faultOf(asset, photoFiles);
    if (refusal) return setFault(refusal);
    const uri = await photoFiles.keep(await compress(asset));
    setUris((others) => [...others, uri]);
    void dispatch(uploadPhoto(uri));
  }

  async function add(source: PhotoSource) {
    setFault(undefined);
    const picked = await pickPhotos(source, room).catch(() => setFault(PICKER_FAULTS[source]));
    setDenied(picked === 'denied' ? source : undefined);
    if (!picked || picked === 'denied') return;
    // Older Android pickers ignore the limit.
    if (picked.length > room) setFault(`There is room for ${plural(max, 'photo')}.`);
    const assets = picked.slice(0, room);
    setPreparingCount((count) => count + assets.length);
    // One at a time, since a decoded photo takes much of a small phone's memory.
    for (const asset of assets) {
      await take(asset).catch(() => setFault(PHOTO_FAULTS.damaged));
      setPreparingCount((count) => count - 1);
    }
  }

  function keepOnly(kept: string[]) {
    setUris(kept);
    setFault(undefined);
    setDenied(undefined);
  }

  const failed = photos.filter(({ error }) => error);
  return {
    photos,
    failed,
    preparingCount,
    room,
    denied,
    fault,
    /** A photo that isn't uploaded yet is named by its file, which a queued write uploads first. */
    urls,
    isChanged: uris !== first,
    /** What a write that isn't queued must wait for. */
    areUploaded: preparingCount === 0 && photos.every(({ url }) => url),
    add,
    remove: (uri: string) => keepOnly(uris.filter((other) => other !== uri)),
    clear: () => keepOnly([]),
    retry: () => failed.forEach(({ uri }) => void dispatch(uploadPhoto(uri))),
  };
}
export type PhotoDrafts = ReturnType<typeof usePhotoDrafts>;
