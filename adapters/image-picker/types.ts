export type ImageSource = 'camera' | 'library';

/** An upright JPEG within the upload limits. */
export interface JpegFile {
  uri: string;
  base64: string;
}

export interface ImagePickerAdapter {
  /** Resolves with local URIs, or with none when cancelled. Rejects with `camera_denied`. */
  pickImages: (source: ImageSource, maxCount: number) => Promise<string[]>;
  /** Rejects with `photo_unreadable` or `photo_too_large`. */
  encodeJpeg: (uri: string) => Promise<JpegFile>;
}
