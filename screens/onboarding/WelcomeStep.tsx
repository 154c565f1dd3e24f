import ChefHat from 'lucide-react-native/icons/chef-hat';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Image, View } from 'react-native';
import logo from '../../assets/brand/logo.png';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useWindowSize';
import { useCompleteOnboarding } from '../../hooks/account/useCompleteOnboarding';
import { COLORS } from '../../theme/colors';
import type { OnboardingScreenProps } from './onboardingStack';

/** The logo has one set of colours, which needs a light background in both themes. */
const LOGO_BACKGROUND = COLORS.light.primarySubtle;

const ACCENTS = [
  { name: 'carrot', rotation: -12, className: 'left-[4%] top-[4%]' },
  { name: 'leafy-green', rotation: 14, className: 'right-[4%] top-[2%]' },
  { name: 'lemon', rotation: -6, className: 'bottom-[4%] left-[1%]' },
  { name: 'cheese-wedge', rotation: 8, className: 'bottom-[6%] right-[1%]' },
] as const;

const BENEFITS = [
  { icon: ScanLine, title: 'Add a shop in seconds', detail: 'Scan the receipt, or just say it' },
  { icon: ChefHat, title: 'See what’s for dinner', detail: 'Recipes from the food you have' },
  { icon: PiggyBank, title: 'Throw away less', detail: 'What needs using comes first' },
];

export function WelcomeStep({ navigation }: OnboardingScreenProps<'welcome'>) {
  const complete = useCompleteOnboarding();
  const diameter = useIsShortWindow() ? 92 : 176;

  return (
    <Screen
      footer={<Button label="Get started" onPress={() => navigation.navigate('household')} />}
    >
      <View className="items-end px-1 pt-2">
        <Button label="Skip" variant="plain" isCompact onPress={complete.run} />
      </View>
      <ScreenScrollView className="justify-center">
        <View className="items-center self-center" style={{ width: diameter * 1.8 }}>
          <View
            className="items-center justify-center rounded-full"
            style={{ width: diameter, height: diameter, backgroundColor: LOGO_BACKGROUND }}
          >
            <Image
              aria-hidden
              alt=""
              source={logo}
              style={{ width: diameter * 0.66, height: diameter * 0.66 }}
            />
          </View>
          {ACCENTS.map(({ name, rotation, className }) => (
            <View key={name} className={`absolute ${className}`}>
              <Artwork name={name} size={diameter * 0.29} rotation={rotation} />
            </View>
          ))}
        </View>
        <Text role="heading" variant="display" className="mt-4 text-center">
          Stillgood
        </Text>
        <Text color="textMuted" className="text-center">
          Cook it while it’s still good.
        </Text>
        <View className="mt-6 max-w-full gap-3.5 self-center">
          {BENEFITS.map(({ icon, title, detail }) => (
            <View key={title} className="flex-row items-center gap-3.5">
              <IconTile icon={icon} />
              <View className="shrink">
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {detail}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
