import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogIn from 'lucide-react-native/icons/log-in';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../contexts/FormatterContext';
import type { UploadState } from '../../domain/capture/uploadState';
import { useReviews, type Review } from '../../hooks/capture/useReviews';
import { useUploadState } from '../../hooks/capture/useUploadState';
import { useStackNavigation } from '../../navigation/stack';
import { capitalize } from '../../shared/capitalize';
import { toCalendarDate } from '../../shared/dates';
import type { Tone } from '../../theme/tones';
import { formatCount } from '../../utils/text';
import { CAPTURE_NOUNS, describeUpload, getNoItemsTitle } from './describeCapture';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const UPLOAD_APPEARANCES: Record<UploadState, Appearance> = {
  uploading: { icon: Hourglass, tone: 'primary' },
  retrying: { icon: Hourglass, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  needs_sign_in: { icon: LogIn, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

/** The captures whose items are not yet in the inventory. Each opens its review. */
export function PendingCaptures() {
  const reviews = useReviews() ?? [];
  if (reviews.length === 0) return null;
  return (
    <CardList className="mb-3">
      {reviews.map(review => (
        <PendingCaptureRow key={review.capture.id} review={review} />
      ))}
    </CardList>
  );
}

function PendingCaptureRow({ review }: { review: Review }) {
  const { capture } = review;
  const navigation = useStackNavigation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { title, icon, tone } = summarizeReview(review, useUploadState(capture));
  const createdAt = new Date(capture.createdAt);
  const day = formatRelativeDate(toCalendarDate(createdAt));

  return (
    <ListRow
      title={title}
      subtitle={`${capitalize(CAPTURE_NOUNS[capture.kind])} · ${day}, ${formatTime(createdAt)}`}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('Review', { captureId: capture.id })}
    />
  );
}

function summarizeReview(
  { capture, lines }: Review,
  uploadState: UploadState,
): Appearance & { title: string } {
  if (capture.status !== 'review')
    return {
      title: describeUpload(capture, uploadState).title,
      ...UPLOAD_APPEARANCES[uploadState],
    };
  if (lines.length === 0)
    return { title: getNoItemsTitle(capture), icon: CircleAlert, tone: 'warning' };
  return {
    title: `${formatCount(lines.length, 'line')} ready to review`,
    icon: ListChecks,
    tone: 'success',
  };
}
