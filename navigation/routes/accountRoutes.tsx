export type AccountParamList = {
  /** After sign-in the screen is replaced by `next`, or else closes. */
  SignIn: { next: 'ReceiptCapture' | 'VoiceLog' } | undefined;
};

export const accountRoutes = null;
