import { ScreenScrollView } from '../Screen';
import { ScreenTitle } from '../ScreenTitle';
import { Text } from '../Text';
import { PREFERENCE_TOPICS, type PreferenceTopicName } from './preferenceTopics';

interface PreferencePageProps {
  topicName: PreferenceTopicName;
  heading: 'title' | 'question';
}

/** The body of an onboarding step and of its screen in Settings. Each change is saved at once. */
export function PreferencePage({ topicName, heading }: PreferencePageProps) {
  const topic = PREFERENCE_TOPICS[topicName];
  return (
    <ScreenScrollView>
      <ScreenTitle title={topic[heading]} />
      <Text color="textMuted" className="-mt-1.5 mb-4">
        {topic.explanation}
      </Text>
      <topic.Editor />
    </ScreenScrollView>
  );
}
