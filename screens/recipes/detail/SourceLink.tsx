import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../contexts/ToastContext';
import { getHostName } from '../../../domain/recipeImport';

/** Opens the page that a recipe was imported from. Shows nothing unless `url` is https. */
export function SourceLink({ url }: { url: string | null }) {
  const showToast = useShowToast();
  const hostName = getHostName(url);
  if (url === null || hostName === null) return null;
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
