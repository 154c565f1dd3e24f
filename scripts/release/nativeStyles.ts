import { readFile } from 'node:fs/promises';
import path from 'node:path';
import postcss from 'postcss';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import tailwindcss from 'tailwindcss';
import type { PlatformName } from './buildBundle';

/** The options that NativeWind's Metro plugin passes, with `inlineRem` from metro.config.js. */
export const NATIVE_STYLE_OPTIONS = {
  ignorePropertyWarningRegex: ['^--tw-'],
  grouping: ['^group(/.*)?'],
  inlineRem: 16,
};

export async function compileNativeCss(platform: PlatformName): Promise<string> {
  // NativeWind's Tailwind preset emits browser CSS unless this variable names a native platform.
  process.env.NATIVEWIND_OS = platform;
  const { css } = await postcss(tailwindcss(path.resolve('tailwind.config.js'))).process(
    await readFile('global.css', 'utf8'),
    { from: 'global.css' },
  );
  return css;
}

/** Returns the classes in use for which NativeWind emits a style with no unsupported declaration. */
export async function compileStyledClasses(platform: PlatformName): Promise<Set<string>> {
  const css = await compileNativeCss(platform);
  const { rules = {} } = cssToReactNativeRuntime(css, NATIVE_STYLE_OPTIONS);
  return new Set(Object.keys(rules).filter(className => !rules[className]?.warnings?.length));
}
