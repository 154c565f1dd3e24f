/* One family per weight, named as on the phone: by PostScript name. */
@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}

.app body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has neither permanent scrollbars nor a focus ring on text fields. */
.app * {
  scrollbar-width: none;
}

.app :is(input, textarea) {
  outline: none;
}

/*
 * An iframe cannot be given values for env(safe-area-inset-*), so this sets them on the element
 * through which react-native-safe-area-context reads them.
 */
.framed body > [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
.app div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
