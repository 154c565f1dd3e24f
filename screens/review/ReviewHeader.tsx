import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { sumLinePrices } from '../../domain/capture/review';
import type { MinorUnits } from '../../domain/money';
import type { Review } from '../../hooks/capture/useReviews';
import type { CalendarDate } from '../../shared/dates';
import { formatCount } from '../../utils/text';
import { TranscriptCard } from './TranscriptCard';

interface ReviewHeaderProps {
  review: Review;
  onChangeDate: (purchasedAt: CalendarDate) => void;
}

export function ReviewHeader({ review: { capture, lines }, onChangeDate }: ReviewHeaderProps) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const isReceipt = capture.kind === 'receipt';
  const isAllDoubtful = lines.every(line => line.doubt !== null);

  return (
    <>
      <ScreenTitle
        title={isReceipt || capture.kind === 'shopping' ? 'Check your shop' : 'Check your list'}
        subtitle={`${formatCount(lines.length, 'line')}${isReceipt ? ' read' : ''}. Tap anything to change it.`}
      />
      <View className="gap-2 pb-3">
        <TranscriptCard capture={capture} />
        {capture.subtotal !== null && (
          <SubtotalBanner subtotal={capture.subtotal} lineTotal={sumLinePrices(lines)} />
        )}
        {capture.purchasedAt < today && (
          <Banner
            icon={CalendarClock}
            message={`Bought ${formatDate(capture.purchasedAt)}, so use-by dates count from then.`}
            action={{ label: 'Use today', onPress: () => onChangeDate(today) }}
          />
        )}
        {isAllDoubtful && (
          <Banner
            tone="warning"
            message={`We ${capture.kind === 'voice' ? 'heard' : 'found'} no food for certain. Tick or change any line that’s right.`}
          />
        )}
      </View>
    </>
  );
}

function SubtotalBanner({ subtotal, lineTotal }: { subtotal: MinorUnits; lineTotal: MinorUnits }) {
  const { formatMoney } = useFormatter();
  return lineTotal === subtotal ? (
    <Banner tone="success" message={`The lines add up to the receipt: ${formatMoney(subtotal)}`} />
  ) : (
    <Banner
      tone="warning"
      message={`The lines come to ${formatMoney(lineTotal)}, but the receipt says ${formatMoney(subtotal)}. One may be missing or misread.`}
    />
  );
}
