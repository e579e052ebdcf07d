import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FormScreen } from '../../components/common/form/FormScreen';
import { TextField } from '../../components/common/form/TextField';
import { QueryScreen } from '../../components/common/QueryScreen';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { radius } from '../../constants/theme';
import type { Photo } from '../../domain/records/photo';
import { usePhotoForm } from '../../hooks/usePhotoForm';
import { usePhoto } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/types';

export function PhotoFormScreen({ route }: ScreenProps<'PhotoForm'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, photoId } = route.params;
  return (
    <QueryScreen title={t('photos.form.title')} query={usePhoto(batchId, photoId)}>
      {photo => <PhotoForm photo={photo} />}
    </QueryScreen>
  );
}

function PhotoForm({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = usePhotoForm(photo);
  return (
    <FormScreen
      title={t('photos.form.title')}
      saveLabel={t('photos.form.save')}
      submission={submission}
    >
      <PhotoThumbnail photo={photo} size={148} style={styles.thumbnail} />
      <TextField
        control={control}
        name="caption"
        label={t('photos.form.caption')}
        placeholder={t('photos.form.captionPlaceholder')}
        autoFocus={!photo.caption}
        multiline
      />
      <DateTimeFields control={control} name="takenAt" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'center', borderRadius: radius.card },
});
