import { readdirSync, readFileSync } from 'node:fs';

const readText = path => readFileSync(path, 'utf8');
const { name: appName } = JSON.parse(readText('app.json'));

describe('iOS', () => {
  const infoPlist = readText('ios/Stillgood/Info.plist');
  const podfile = readText('ios/Podfile');
  const swiftFileNames = readdirSync('ios/Stillgood').filter(name => name.endsWith('.swift'));

  test.each(swiftFileNames)('the target compiles %s', fileName => {
    expect(readText('ios/Stillgood.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Sources */,`,
    );
  });

  test('the scene manifest names the scene delegate', () => {
    expect(infoPlist).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</,
    );
  });

  test('the scene delegate starts the component that index.js registers', () => {
    expect(readText('ios/Stillgood/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
  });

  test('view controllers set the status bar style', () => {
    expect(infoPlist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
  });

  test('no component renders <StatusBar>, which is an error with that setting', () => {
    const sourcePaths = ['components', 'navigation', 'screens']
      .flatMap(root => readdirSync(root, { recursive: true }).map(name => `${root}/${name}`))
      .filter(path => path.endsWith('.tsx'));
    expect(sourcePaths.filter(path => readText(path).includes('<StatusBar'))).toEqual([]);
  });

  test.each(['Camera', 'Microphone', 'Notifications'])('the %s permission is linked', name => {
    expect(podfile).toMatch(new RegExp(`setup_permissions\\(.*'${name}'`));
  });

  test.each(['Camera', 'Microphone', 'PhotoLibrary'])('%s has a usage description', name => {
    expect(infoPlist).toMatch(new RegExp(`NS${name}UsageDescription</key>\\s*<string>\\w`));
  });

  test('App Transport Security has no exception', () => {
    expect(infoPlist).not.toMatch(/NSAllows\w+<\/key>\s*<true\/>|NSExceptionDomains/);
  });
});

describe('Android', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  test('the activity starts the component that index.js registers', () => {
    expect(readText('android/app/src/main/java/app/stillgood/MainActivity.kt')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test.each(['INTERNET', 'CAMERA', 'RECORD_AUDIO', 'POST_NOTIFICATIONS'])(
    'the manifest declares %s',
    name => {
      expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}" />`);
    },
  );

  test('the build type decides whether cleartext traffic is allowed', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  });
});
