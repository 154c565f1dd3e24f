export type CaptureParamList = {
  ReceiptCapture: undefined;
  VoiceLog: undefined;
  TypedList: undefined;
  Review: { captureId: string };
};

export const captureRoutes = null;
