import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../components/Banner';
import { describeRequestFailure } from '../../hooks/account/requestFailures';
import { useIsOnline } from '../../hooks/useIsOnline';

interface RequestFailureBannerProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shows a failed sign-in request with Retry, or else warns while the phone is offline. */
export function RequestFailureBanner({ error, onRetry }: RequestFailureBannerProps) {
  const isOnline = useIsOnline();
  if (error) {
    return (
      <Banner
        tone="danger"
        message={describeRequestFailure(error, isOnline)}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message="You’re offline. Signing in needs a connection."
    />
  );
}
