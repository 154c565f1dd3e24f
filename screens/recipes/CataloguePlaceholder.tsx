import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';

/** Stands in for a list of recipes until the catalogue is installed and read. */
export function CataloguePlaceholder({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}) {
  if (!hasFailed) return <LoadingState label="Loading recipes" />;
  return (
    <EmptyState
      artwork="toolbox"
      title="The recipes couldn’t be set up"
      message="Check your phone’s free space, then try again."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
