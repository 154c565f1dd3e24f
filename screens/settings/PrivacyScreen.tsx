import Archive from 'lucide-react-native/icons/archive';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SettingsPage } from './SettingsPage';

// docs/privacy.md states the same facts, with the code that each rests on.
const TOPICS = [
  {
    icon: Smartphone,
    title: 'On your phone',
    text: 'Your inventory, allergies, recipes, plan and savings are stored on this phone. They are never sent to us.',
  },
  {
    icon: ScanLine,
    title: 'Receipts and voice',
    text: 'The camera and microphone are on only while you scan or record. The photo or recording goes to our server over an encrypted connection, is read, and is not kept. It’s deleted from this phone once you add or discard its items.',
  },
  {
    icon: Mail,
    title: 'Your account',
    text: 'Your email address goes through our mail service to send you a code. We don’t store the address, only a one-way fingerprint of it, with when you joined and your active sign-ins.',
  },
  {
    icon: Globe,
    title: 'Other connections',
    text: 'Signed in, the app asks our server for new recipes. On iPhone it also checks that our server is reachable, even signed out. A recipe you import, and its photo, come straight from that website, which sees your visit.',
  },
  {
    icon: Archive,
    title: 'Backups',
    text: 'Your phone’s iCloud or Google backup includes your pantry, but not your photos, recordings or sign-in. A backup file goes only where you send it.',
  },
  {
    icon: Trash,
    title: 'Deleting your data',
    text: '“Delete my data” in Settings clears this phone and, if you’re signed in, deletes your account. It can’t reach backups that you or your phone have already made.',
  },
];

export function PrivacyScreen() {
  return (
    <SettingsPage title="Privacy" introduction="No ads, no tracking, and nothing sold to anyone.">
      <View className="gap-2.5">
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title} className="gap-2.5 p-3.5">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <Text role="heading" variant="cardTitle" className="flex-1">
                {title}
              </Text>
            </View>
            <Text color="textMuted">{text}</Text>
          </Card>
        ))}
      </View>
    </SettingsPage>
  );
}
