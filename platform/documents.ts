export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Both methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the temporary copy that `shareFile` leaves for the receiving app. */
  deleteExports(): Promise<void>;
}

export type PickedDocument =
  | { status: 'picked'; content: string }
  | { status: 'cancelled' }
  | { status: 'too_large' }
  /** The file is not UTF-8 text, or could not be copied. */
  | { status: 'unreadable' };

export interface DocumentPicker {
  pickTextFile(maxByteCount: number): Promise<PickedDocument>;
}
