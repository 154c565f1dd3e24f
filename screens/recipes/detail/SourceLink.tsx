import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../contexts/ToastContext';

/** Opens the page that a recipe was imported from. Shows nothing unless `url` is https. */
export function SourceLink({ url }: { url: string | null }) {
  const showToast = useShowToast();
  const hostName = /^https:\/\/(?:www\.)?([^/?#]+)/i.exec(url ?? '')?.[1];
  if (url === null || hostName === undefined) return null;
  return (
    <Button
      label={`From ${hostName}`}
      variant="plain"
      icon={ExternalLink}
      isCompact
      className="mt-4"
      onPress={() => {
        Linking.openURL(url).catch(() => showToast({ message: 'That link couldn’t be opened.' }));
      }}
    />
  );
}
