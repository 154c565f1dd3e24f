import { ReceiptCaptureScreen } from '../../screens/capture/ReceiptCaptureScreen';
import { TypedListScreen } from '../../screens/capture/TypedListScreen';
import { VoiceLogScreen } from '../../screens/capture/VoiceLogScreen';
import { ReviewLineScreen } from '../../screens/review/ReviewLineScreen';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { Stack } from '../stack';

export type CaptureParamList = {
  ReceiptCapture: undefined;
  VoiceLog: undefined;
  /** With `captureId` the text becomes that capture's transcript; without, a new list. */
  TypedList: { captureId: string } | undefined;
  Review: { captureId: string };
  /** Without `lineId` the editor adds a line. */
  ReviewLine: { captureId: string; lineId?: string };
};

export const captureRoutes = (
  <>
    <Stack.Screen name="ReceiptCapture" component={ReceiptCaptureScreen} />
    {/* From iOS 26 a swipe anywhere goes back, as would a finger that drifts while recording. */}
    <Stack.Screen
      name="VoiceLog"
      component={VoiceLogScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="TypedList" component={TypedListScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="ReviewLine" component={ReviewLineScreen} />
  </>
);
