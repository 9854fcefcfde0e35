export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  | { status: 'picked'; dataUri: string }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'unreadable' };

export interface ImagePicker {
  /** A picked image is resized to about 30 KB and contains no location metadata. */
  pickCoverImage(source: ImageSource): Promise<ImagePickerResult>;
}
