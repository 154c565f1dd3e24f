import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { Image, View } from 'react-native';
import logo from '../../assets/brand/logo.png';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card, CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/ServicesContext';
import { USE_SOON_DAYS } from '../../domain/inventory/urgency';
import { useReminderPreview } from '../../hooks/reminders/useReminderPreview';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { SettingsPage } from './SettingsPage';

export function RemindersScreen() {
  const { DateTimePicker } = useDevice();
  const reminders = useReminderSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <SettingsPage title="Reminders" introduction="At most one a day, when food needs using.">
      {reminders.isBlocked && (
        <Banner
          tone="warning"
          icon={BellOff}
          message="Notifications are off for Stillgood."
          action={{ label: 'Open settings', onPress: reminders.allowNotifications }}
          className="mb-3"
        />
      )}
      <CardList>
        <SwitchRow
          title="Remind me"
          subtitle={`From ${USE_SOON_DAYS} days before use-by`}
          value={reminders.isEnabled}
          onChange={reminders.setIsEnabled}
        />
        {reminders.isEnabled && (
          <ListRow
            title="Time"
            aria-label={`Time: ${reminders.timeText}`}
            trailing={<Badge tone="primary" label={reminders.timeText} />}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </CardList>
      <SectionHeading title="How it looks" />
      <ReminderPreview timeText={reminders.timeText} />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Remind me at"
          value={reminders.time}
          onConfirm={instant => {
            setIsPickerOpen(false);
            reminders.setTime(instant);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </SettingsPage>
  );
}

function ReminderPreview({ timeText }: { timeText: string }) {
  const { title, body } = useReminderPreview();
  return (
    <View className="rounded-card bg-primary-subtle px-3 py-6">
      <Card className="gap-0.5 p-3.5">
        <View className="mb-1 flex-row items-center gap-2">
          <Image aria-hidden alt="" source={logo} style={{ width: 20, height: 20 }} />
          <Text variant="caption" color="textMuted" className="flex-1">
            Stillgood · {timeText}
          </Text>
        </View>
        <Text variant="label">{title}</Text>
        <Text>{body}</Text>
      </Card>
    </View>
  );
}
