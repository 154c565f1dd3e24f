import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function ItemEditorScreen() {
  return (
    <Screen>
      <ScreenTitle title="ItemEditor" />
    </Screen>
  );
}
