import { View } from 'react-native';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Four corners over the camera view. Touches pass through, for tap to focus. */
export function FramingGuide() {
  return (
    <View pointerEvents="none" className="absolute bottom-4 left-4 right-4 top-4">
      {CORNER_CLASS_NAMES.map(className => (
        <View key={className} className={`absolute size-11 border-primary ${className}`} />
      ))}
    </View>
  );
}
