import type { PhotoDrafts } from '@/hooks/usePhotoDrafts';
import { Button } from '@/shared/Button';
import { FieldFrame, type FieldProps } from '@/shared/FieldFrame';
import { Inline } from '@/shared/Layout';
import { DraftPhotos } from './DraftPhotos';

const SOURCES = [
  { source: 'library', icon: 'image-multiple-outline', label: 'Gallery' },
  { source: 'camera', icon: 'camera-outline', label: 'Camera' },
] as const;

export function PhotosField({ drafts, ...field }: Partial<FieldProps> & { drafts: PhotoDrafts }) {
  return (
    <FieldFrame label="Photos" {...field}>
      <DraftPhotos drafts={drafts} />
      {drafts.room > 0 && (
        <Inline>
          {SOURCES.map(({ source, ...button }) => (
            <Button
              key={source}
              grow
              variant="outlined"
              onPress={() => drafts.add(source)}
              {...button}
            />
          ))}
        </Inline>
      )}
    </FieldFrame>
  );
}
