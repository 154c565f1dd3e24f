import { TEXT_VARIANTS } from '../components/Text';
import { subscribeToControl } from './controls';

/** react-native-web marks each outermost Text, and each TextInput, with this attribute. */
const TEXT_SELECTOR = '[dir="auto"]';

function createLargeTextCss(): string {
  const variantRules = Object.values(TEXT_VARIANTS).map(
    ({ fontSize, maxScale }) =>
      `${TEXT_SELECTOR}[style*="font-size: ${fontSize}px"] { zoom: ${maxScale} }`,
  );
  return [`${TEXT_SELECTOR} { zoom: 2 }`, ...variantRules].join('\n');
}

/**
 * react-native-web has no font scale. While the control is on, this enlarges text as a phone does
 * at 200%: each variant up to its `maxScale`.
 */
export function followLargeTextControl(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(createLargeTextCss());
  document.adoptedStyleSheets.push(styleSheet);
  subscribeToControl('hasLargeText', hasLargeText => {
    styleSheet.disabled = !hasLargeText;
  });
}
