import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { type PhotoFieldOptions, usePhotoField } from '@/hooks/photos/use-photo-field';
import { t } from '@/locales/translate';

import { AddTile } from './AddTile';
import { PhotoFieldTile } from './PhotoFieldTile';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { SlowUploadBanner } from './SlowUploadBanner';
import { UploadTile } from './UploadTile';

interface PhotoFieldProps extends PhotoFieldOptions {
  label: string;
}

/** A form's photos. Each uploads when it is picked, and joins `photoIds` once it is stored. */
export function PhotoField({ label, ...options }: PhotoFieldProps): ReactNode {
  const field = usePhotoField(options);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const { photoIds, maxCount } = options;
  const { uploadingCount } = field.uploads;
  const hint =
    uploadingCount > 0
      ? t('photos.uploadingCount', { count: uploadingCount })
      : t('photos.screeningNote');
  const isEmpty = field.remainingCount === maxCount;
  const addTile = (
    <AddTile
      label={t(maxCount > 1 ? 'photos.add' : 'photos.addOne')}
      onPress={() => setIsChoosingSource(true)}
      style={isEmpty ? styles.onlyTile : styles.gridTile}
    />
  );

  return (
    <Field label={label} hint={hint} error={field.errorMessage}>
      {isEmpty ? (
        addTile
      ) : (
        <PhotoGrid isWide={maxCount === 1}>
          {photoIds.map((photoId, index) => (
            <PhotoFieldTile
              key={photoId}
              photoId={photoId}
              index={index}
              isMain={index === 0 && maxCount > 1}
              field={field}
            />
          ))}
          {field.unfinishedUploads.map(upload => (
            <UploadTile key={upload.photoId} upload={upload} uploads={field.uploads} />
          ))}
          {field.remainingCount > 0 && addTile}
        </PhotoGrid>
      )}
      {field.uploads.isSlow && <SlowUploadBanner />}
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={field.remainingCount}
          onChoose={field.addPhotos}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ onlyTile: { minHeight: 96 }, gridTile: { flex: 1 } });
