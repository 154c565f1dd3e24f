import { Dimensions } from 'react-native';
import { TEXT_VARIANTS } from '../components/Text';
import { getControls, subscribeToControl } from './controls';

/** react-native-web marks each outermost Text, and each TextInput, with this attribute. */
const TEXT_SELECTOR = '[dir="auto"]';

function createLargeTextCss(): string {
  const variantRules = Object.values(TEXT_VARIANTS).map(
    ({ fontSize, maxScale }) =>
      `${TEXT_SELECTOR}[style*="font-size: ${fontSize}px"] { zoom: ${maxScale} }`,
  );
  return [`${TEXT_SELECTOR} { zoom: 2 }`, ...variantRules].join('\n');
}

/** Makes `useWindowDimensions` report the control, so that layouts for large text apply. */
function reportFontScale(): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  // A copy makes each user of the hook render twice, so the usual size returns the original.
  Dimensions.get = name =>
    getControls().hasLargeText ? { ...getDimensions(name), fontScale: 2 } : getDimensions(name);
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );
}

/**
 * react-native-web has no font scale. While the control is on, this enlarges text as a phone does
 * at 200%: each variant up to its `maxScale`.
 */
export function followLargeTextControl(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(createLargeTextCss());
  document.adoptedStyleSheets.push(styleSheet);
  reportFontScale();
  subscribeToControl('hasLargeText', hasLargeText => {
    styleSheet.disabled = !hasLargeText;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
