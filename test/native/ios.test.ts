import {uniq} from 'es-toolkit/array';
import {basename} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {WIDGET_NAMES} from '../../src/services/reminders';
import {autolink, filesIn, readText} from './project';

const TARGETS = ['LoudYears', 'LoudYearsWidgets'];

const readPlist = (path: string) => plist.parse(readText(`ios/${path}`));
const info = readPlist('LoudYears/Info.plist');

const {objects} = xcode
  .project('ios/LoudYears.xcodeproj/project.pbxproj')
  .parseSync().hash.project;
const byId = Object.assign({}, ...Object.values(objects));
const follow = references => references.map(({value}) => byId[value]);
const targetNamed = name =>
  Object.values(objects.PBXNativeTarget).find(target => target.name === name);

function filesOf(target: string, phaseKind: string) {
  return follow(targetNamed(target).buildPhases)
    .filter(phase => phase.isa === `PBX${phaseKind}BuildPhase`)
    .flatMap(phase => follow(phase.files))
    .map(file => basename(byId[file.fileRef].path.replaceAll('"', '')));
}

function settingsOf(target: string) {
  const list = byId[targetNamed(target).buildConfigurationList];
  return follow(list.buildConfigurations).map(each => each.buildSettings);
}

test('the app explains each permission that its libraries can ask for, and no other', () => {
  const texts = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const sentence = expect.stringMatching(/^Loud Years .+\.$/);

  expect(Object.fromEntries(texts)).toEqual({
    NSCalendarsFullAccessUsageDescription: sentence,
    NSCalendarsUsageDescription: sentence,
    NSCameraUsageDescription: sentence,
    NSPhotoLibraryAddUsageDescription: sentence,
    NSPhotoLibraryUsageDescription: sentence,
  });
});

test('the app declares its links, Instagram Stories and Live Activities', () => {
  expect(info).toMatchObject({
    CFBundleURLTypes: [{CFBundleURLSchemes: ['loudyears']}],
    LSApplicationQueriesSchemes: ['instagram-stories'],
    NSSupportsLiveActivities: true,
  });
});

test.each(TARGETS)(
  '%s compiles exactly the Swift files in its folder',
  target => {
    const onDisk = filesIn(`ios/${target}`, /\.swift$/).map(path =>
      basename(path),
    );

    expect(filesOf(target, 'Sources').sort()).toEqual(onDisk.sort());
  },
);

test.each(TARGETS)(
  '%s is entitled to the shared app group and nothing else',
  target => {
    const entitlements = settingsOf(target).map(settings =>
      readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    );
    const groupOnly = {
      'com.apple.security.application-groups': [info.Voltra_AppGroupIdentifier],
    };

    expect(entitlements).toEqual([groupOnly, groupOnly]);
  },
);

test('the app starts in the controller that can present the paywall over a sheet', () => {
  expect(readText('ios/LoudYears/AppDelegate.swift')).toMatch(
    /func createRootViewController\(\).*\{\s+RootViewController\(\)/,
  );
});

test('the app embeds the widget extension', () => {
  expect(filesOf('LoudYears', 'CopyFiles')).toEqual(['LoudYearsWidgets.appex']);
});

test.each([
  'MARKETING_VERSION',
  'CURRENT_PROJECT_VERSION',
  'IPHONEOS_DEPLOYMENT_TARGET',
  'TARGETED_DEVICE_FAMILY',
])('the app and its extension agree on %s', name => {
  const values = TARGETS.flatMap(settingsOf).map(settings => settings[name]);

  expect(uniq(values)).toEqual([expect.anything()]);
});

test('the extension has the widgets that the app draws', () => {
  const bundle = readText('ios/LoudYearsWidgets/VoltraWidgetBundle.swift');

  expect(
    [...bundle.matchAll(/widgetId = "(\w+)"/g)].map(([, id]) => id),
  ).toEqual(WIDGET_NAMES);
});

test('Voltra is not given the list by which it erases the timelines of widgets that are yet to be added', () => {
  expect(info).not.toHaveProperty('Voltra_WidgetIds');
});

test('the app ships its fonts and its privacy manifest', () => {
  // The icon font comes with its library's pod.
  const fonts = info.UIAppFonts.filter(
    font => font !== 'MaterialDesignIcons.ttf',
  );

  expect(filesOf('LoudYears', 'Resources')).toEqual(
    expect.arrayContaining([...fonts, 'PrivacyInfo.xcprivacy']),
  );
});

test('the privacy manifest gives a reason for each kind of API in use, and tracks nobody', () => {
  const privacy = readPlist('LoudYears/PrivacyInfo.xcprivacy');
  const reasons = privacy.NSPrivacyAccessedAPITypes.map(api => [
    api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    api.NSPrivacyAccessedAPITypeReasons,
  ]);

  expect(Object.fromEntries(reasons)).toEqual({
    DiskSpace: ['E174.1'],
    FileTimestamp: ['C617.1', '3B52.1'],
    SystemBootTime: ['35F9.1'],
    // The second is for the app group, through which the widgets are fed.
    UserDefaults: ['CA92.1', '1C8F.1'],
  });
  expect(privacy.NSPrivacyTracking).toBe(false);
});

test('the billing module is linked', () => {
  const {modules} = autolink('resolve', 'apple');

  expect(modules.flatMap(({pods}) => pods.map(pod => pod.podName))).toContain(
    'StoreBilling',
  );
});

test('the billing module has exactly the functions that its adapter calls', () => {
  const namesIn = (path, pattern) =>
    [...readText(path).matchAll(pattern)].map(([, name]) => name).sort();

  expect(
    namesIn(
      'modules/store-billing/ios/StoreBillingModule.swift',
      /AsyncFunction\("(\w+)"/g,
    ),
  ).toEqual(namesIn('src/adapters/storeKitBilling.ts', /store\.(\w+)\(/g));
});
