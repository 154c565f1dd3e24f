import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useSignOut } from '../../hooks/account/useSignIn';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../navigation/stack';

const APPEARANCES = {
  signed_out: {
    icon: UserRound,
    tone: 'primary',
    title: 'Not signed in',
    detail: 'Sign in to scan receipts, add by voice and get new recipes.',
  },
  expired: {
    icon: UserRoundX,
    tone: 'warning',
    title: 'Sign-in has run out',
    detail: 'Your pantry is safe. Scanning and voice need a new code.',
  },
  signed_in: {
    icon: UserRoundCheck,
    tone: 'success',
    title: 'Signed in',
    detail: 'Scanning, voice and new recipes are on.',
  },
} as const;

export function AccountCard() {
  const navigation = useStackNavigation();
  const { status } = useSession();
  const signOut = useSignOut();
  const isLargeText = useIsLargeText();
  const { icon, tone, title, detail } = APPEARANCES[status];

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </View>
      {status === 'signed_in' ? (
        <Button label="Sign out" variant="secondary" isCompact onPress={signOut.run} />
      ) : (
        <Button
          label={status === 'expired' ? 'Sign in again' : 'Sign in'}
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
