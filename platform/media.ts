import type { ComponentType, Ref } from 'react';

/** A temporary file from the camera, the photo picker, the resizer or the recorder. */
export interface TemporaryFile {
  uri: string;
  mimeType: string;
  /** Width times height. Set by the photo picker, whose images can have any resolution. */
  pixelCount?: number;
}

/**
 * Receipt photos and recordings in the app's private storage. They are addressed by file name
 * because iOS moves the app's container, and with it every absolute path, on an update.
 */
export interface MediaFiles {
  getByteCount(file: TemporaryFile): Promise<number>;
  /** Moves `file` into app storage and returns its file name there. */
  store(file: TemporaryFile): Promise<string>;
  /** Deletes a temporary file that will not be stored. Resolves if it is already absent. */
  discard(file: TemporaryFile): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns a URI for `<Image>`, or null if the file is absent. */
  getUri(fileName: string): Promise<string | null>;
  /** Returns a multipart body with the file under `fieldName`, or null if the file is absent. */
  createUploadBody(fieldName: string, fileName: string, mimeType: string): Promise<FormData | null>;
  /** Resolves if the file is already absent. */
  delete(fileName: string): Promise<void>;
}

export interface CameraHandle {
  /** Captures a JPEG. */
  takePhoto(): Promise<TemporaryFile>;
}

/** The camera view fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no camera or the camera fails. */
  onError(error: Error): void;
}

export type CameraView = ComponentType<CameraViewProps>;

export interface PhotoPicker {
  /** Returns a copy of the chosen photo in a format that the server decodes, or null on cancel. */
  pickPhoto(): Promise<TemporaryFile | null>;
}

export interface ImageResizer {
  /** Returns a JPEG copy whose longer side is at most `maxSideLength` pixels. */
  resize(image: TemporaryFile, maxSideLength: number): Promise<TemporaryFile>;
}

export interface RecordingProgress {
  elapsedMilliseconds: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

export interface Recorder {
  start(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  stop(): Promise<TemporaryFile>;
}
