export type ImageSource = 'camera' | 'library';

export type PickImagesResult =
  /** Temporary files, resized and without GPS data. The caller moves or removes them. */
  { status: 'picked'; paths: string[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  pickImages(source: ImageSource, options: { maxCount: number }): Promise<PickImagesResult>;
  /** Returns the path of a temporary, square JPEG thumbnail. */
  createThumbnail(imagePath: string): Promise<string>;
}

/** The longest side of a picked image, in pixels. */
export const MAX_IMAGE_SIZE = 1600;
/** The side of a thumbnail, in pixels. */
export const THUMBNAIL_SIZE = 400;
/** From 0 to 1. */
export const JPEG_QUALITY = 0.8;
