import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { PhotoDraft, PhotoDrafts } from '@/hooks/usePhotoDrafts';
import { Button } from '@/shared/Button';
import { FieldError } from '@/shared/FieldFrame';
import { Icon } from '@/shared/Icon';
import { Note } from '@/shared/Note';
import { PermissionNote } from '@/shared/PermissionNote';
import { Touchable } from '@/shared/Touchable';
import { Photo } from './Photo';
import { UploadProgress } from './UploadProgress';

const PERMISSION_PROMPTS = {
  camera: { title: "Bwalo can't use the camera", text: 'Allow it in settings to take a photo.' },
  library: { title: "Bwalo can't see your photos", text: 'Allow it in settings to choose one.' },
};

function Tile(props: { photo: PhotoDraft; number: number; onRemove: () => void }) {
  const { uri, url, error, progress = 0 } = props.photo;
  return (
    <View style={styles.tile}>
      <Photo url={uri} label={`Photo ${props.number}`} style={StyleSheet.absoluteFill} />
      {!url && (
        <View style={styles.veil}>
          {error ? (
            <Icon name="cloud-alert-outline" colour="onDark" />
          ) : (
            <UploadProgress label={`Uploading photo ${props.number}`} progress={progress} />
          )}
        </View>
      )}
      <Touchable
        aria-label={`Remove photo ${props.number}`}
        onPress={props.onRemove}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={16} colour="text" />
        </View>
      </Touchable>
    </View>
  );
}

/** The photos picked so far, and anything that went wrong with them. */
export function DraftPhotos({ drafts }: { drafts: PhotoDrafts }) {
  const { photos, failed, preparingCount, denied } = drafts;
  return (
    <>
      {photos.length + preparingCount > 0 && (
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <View key={photo.uri} style={styles.cell}>
              <Tile photo={photo} number={index + 1} onRemove={() => drafts.remove(photo.uri)} />
            </View>
          ))}
          {Array.from({ length: preparingCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              <View style={styles.tile}>
                <ActivityIndicator aria-label="Preparing a photo" color={colours.primary} />
              </View>
            </View>
          ))}
        </View>
      )}
      <FieldError message={drafts.fault} />
      {failed.length > 0 && (
        <Note
          tone="waiting"
          title={`${failed.length > 1 ? `${failed.length} photos` : 'Photo'} not uploaded`}
          text={failed[0]?.error?.message}
          action={<Button small label="Retry" onPress={drafts.retry} />}
        />
      )}
      {denied && <PermissionNote {...PERMISSION_PROMPTS[denied]} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '25%', padding: space.xs },
  tile: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colours.mist,
  },
  veil: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.sm,
    backgroundColor: colours.scrim,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: { padding: 3, borderRadius: radius.round, backgroundColor: colours.card },
});
