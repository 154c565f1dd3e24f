import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { CardList } from '../../components/Card';
import {
  PREFERENCE_TOPIC_NAMES,
  PREFERENCE_TOPICS,
} from '../../components/preferences/preferenceTopics';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeading } from '../../components/SectionHeading';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { usePreferences } from '../../hooks/useSetting';
import type { TabScreenProps } from '../../navigation/types';
import { AccountCard } from '../account/AccountCard';
import { DeleteDataDialog } from '../account/DeleteDataDialog';
import { DisplayCard } from './DisplayCard';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const preferences = usePreferences();
  const reminders = useReminderSettings();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const reminderSummary = reminders.isEnabled ? `On, at ${reminders.timeText}` : 'Off';

  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title="Settings" />
        <AccountCard />

        <SectionHeading title="Preferences" />
        <CardList>
          {PREFERENCE_TOPIC_NAMES.map(topicName => (
            <SettingsRow
              key={topicName}
              icon={PREFERENCE_TOPICS[topicName].icon}
              title={PREFERENCE_TOPICS[topicName].title}
              subtitle={PREFERENCE_TOPICS[topicName].summarize(preferences)}
              onPress={() => navigation.navigate('Preference', { topicName })}
            />
          ))}
        </CardList>

        <SectionHeading title="Your week" />
        <CardList>
          <SettingsRow
            icon={CalendarClock}
            title="Cooking schedule"
            subtitle="Which days, and how long"
            onPress={() => navigation.navigate('Schedule')}
          />
          <SettingsRow
            icon={Bell}
            tone={reminders.isBlocked ? 'warning' : 'primary'}
            title="Reminders"
            subtitle={reminders.isBlocked ? 'Notifications are off' : reminderSummary}
            onPress={() => navigation.navigate('Reminders')}
          />
        </CardList>

        <SectionHeading title="Display" />
        <DisplayCard />

        <SectionHeading title="Your data" />
        <CardList>
          <SettingsRow
            icon={Archive}
            title="Backup"
            subtitle="Save, restore or export"
            onPress={() => navigation.navigate('Backup')}
          />
          <SettingsRow
            icon={Lock}
            title="Privacy"
            subtitle="What stays on this phone"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow
            icon={Trash}
            tone="danger"
            title="Delete my data"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </CardList>

        <SectionHeading title="About" />
        <CardList>
          <SettingsRow
            icon={ScrollText}
            title="Licences"
            subtitle="What Stillgood is built on"
            onPress={() => navigation.navigate('Licences')}
          />
        </CardList>
      </ScreenScrollView>
      {isDeleteDialogOpen && <DeleteDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}
