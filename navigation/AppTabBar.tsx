import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../components/useListProps';
import { useDevice } from '../contexts/ServicesContext';
import { SPRING } from '../theme/motion';
import { FLOATING_SHADOW } from '../theme/shadows';
import { TabBarBackdrop } from './TabBarBackdrop';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Inventory: Refrigerator,
  Recipes: ChefHat,
  Plan: CalendarDays,
  Savings: PiggyBank,
  Settings,
};

export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { haptics } = useDevice();
  const bottom = useTabBarOffset();
  const [tabWidth, setTabWidth] = useState(0);

  return (
    <>
      <TabBarBackdrop height={bottom + TAB_BAR_HEIGHT} />
      <View
        className="absolute inset-x-3 rounded-full border border-border bg-surface px-2 py-[5px]"
        style={[FLOATING_SHADOW, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={event => {
            // A covered screen can report a zero width, which would restart the indicator's slide.
            const { width } = event.nativeEvent.layout;
            if (width > 0) setTabWidth(width / state.routes.length);
          }}
        >
          {tabWidth > 0 && <SelectionIndicator width={tabWidth} tabIndex={state.index} />}
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'onPrimary' : 'textMuted';
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={isSelected}
                className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
                onPress={() => {
                  haptics.play('selection');
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  if (!isSelected) navigation.navigate(route.name);
                }}
              >
                <Icon icon={TAB_ICONS[route.name as keyof TabParamList]} color={color} />
                <Text variant="tab" color={color} numberOfLines={1}>
                  {route.name}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}

function SelectionIndicator({ width, tabIndex }: { width: number; tabIndex: number }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(tabIndex * width, SPRING) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', width, height: '100%' }, slideStyle]}>
      <View className="-mx-[3px] flex-1 rounded-[24px] bg-primary" />
    </Animated.View>
  );
}
