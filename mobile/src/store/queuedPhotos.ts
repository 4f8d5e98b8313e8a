import { isUploaded } from '@bwalo/core/rules/photos';

/** Where a write's input names photos. Until they are uploaded, these are files on the phone. */
interface WithPhotos {
  photoUrl?: string | null;
  photoUrls?: string[];
}

export const photosToUpload = ({ photoUrl, photoUrls = [] }: WithPhotos): string[] =>
  (photoUrl ? [photoUrl] : photoUrls).filter((uri) => !isUploaded(uri));

export const withUploaded = (input: WithPhotos, uri: string, url: string): WithPhotos =>
  input.photoUrls
    ? { ...input, photoUrls: input.photoUrls.map((each) => (each === uri ? url : each)) }
    : { ...input, photoUrl: url };
