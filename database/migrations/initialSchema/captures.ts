export const CAPTURE_SCHEMA: string[] = [];
