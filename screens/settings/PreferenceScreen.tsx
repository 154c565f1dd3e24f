import { Button } from '../../components/Button';
import { PreferencePage } from '../../components/preferences/PreferencePage';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { StackScreenProps } from '../../navigation/types';

export function PreferenceScreen({ navigation, route }: StackScreenProps<'Preference'>) {
  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <TopBar />
      <PreferencePage topicName={route.params.topicName} heading="title" />
    </Screen>
  );
}
