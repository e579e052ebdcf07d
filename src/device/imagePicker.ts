export type ImageSource = 'camera' | 'library';

export type PickImagesResult =
  /** Temporary files, resized and without GPS data. The caller moves or removes them. */
  { status: 'picked'; paths: string[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  pickImages(source: ImageSource, options: { maxCount: number }): Promise<PickImagesResult>;
  /** Returns the path of a temporary, square JPEG thumbnail. */
  createThumbnail(imagePath: string): Promise<string>;
}
