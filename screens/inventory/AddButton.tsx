import Plus from 'lucide-react-native/icons/plus';
import { useContext, useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../../components/useListProps';
import { ToastHeightContext } from '../../contexts/ToastContext';
import { SPRING } from '../../theme/motion';
import { FLOATING_SHADOW } from '../../theme/shadows';
import { AddMethods } from './AddMethods';

export const ADD_BUTTON_SIZE = 58;

/** The floating button and the add menu that it opens. */
export function AddButton() {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const bottom = useTabBarOffset() + TAB_BAR_HEIGHT + 14;
  const toastHeight = useContext(ToastHeightContext);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(toastHeight > 0 ? -toastHeight - 18 : 0, SPRING) }],
  }));
  const closeMenu = () => setIsMenuOpen(false);

  return (
    <>
      <Animated.View style={[{ position: 'absolute', right: 20, bottom }, liftStyle]}>
        <Pressable
          role="button"
          aria-label="Add food"
          onPress={() => setIsMenuOpen(true)}
          style={[FLOATING_SHADOW, { width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE }]}
          className="items-center justify-center rounded-full bg-primary active:opacity-80"
        >
          <Icon icon={Plus} color="onPrimary" size={26} />
        </Pressable>
      </Animated.View>
      {isMenuOpen && (
        <Sheet title="Add food" onClose={closeMenu}>
          <AddMethods onChoose={closeMenu} />
        </Sheet>
      )}
    </>
  );
}
