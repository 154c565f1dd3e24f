import { ScreenScrollView } from '../Screen';
import { ScreenIntroduction } from '../ScreenIntroduction';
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
      <ScreenIntroduction title={topic[heading]}>{topic.explanation}</ScreenIntroduction>
      <topic.Editor />
    </ScreenScrollView>
  );
}
