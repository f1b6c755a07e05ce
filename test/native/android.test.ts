import {difference, uniq} from 'es-toolkit/array';
import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {WIDGET_NAMES} from '../../src/services/reminders';
import {autolink, filesIn, readText} from './project';

const MAIN = 'android/app/src/main';

/** Every element comes as a list, and attributes lose their "android:" and "tools:". Bad XML throws. */
function parseXml(xml: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(xml, true);
}

const parseManifest = (xml: string) => parseXml(xml).manifest[0];
const namesOf = (elements = []) => elements.map(({name}) => name);
const removedAmong = elements =>
  namesOf(elements.filter(({node}) => node === 'remove'));

const manifest = parseManifest(readText(`${MAIN}/AndroidManifest.xml`));
const [application] = manifest.application;

/** Those in the linked packages, as source or inside an archive. What Gradle downloads cannot be seen from here. */
function libraryManifests() {
  const folders = [
    ...Object.values(
      autolink('react-native-config', 'android').dependencies,
    ).map(library => library.platforms.android.sourceDir),
    ...autolink('resolve', 'android').modules.flatMap(({projects}) =>
      projects.map(project => project.sourceDir),
    ),
  ];
  const inArchive = path =>
    strFromU8(
      unzipSync(readFileSync(path), {
        filter: ({name}) => name === 'AndroidManifest.xml',
      })['AndroidManifest.xml'],
    );
  return folders
    .flatMap(folder => [
      ...filesIn(folder, /^src.main.AndroidManifest\w*\.xml$/).map(readText),
      ...filesIn(folder, /^libs.*\.aar$/).map(inArchive),
    ])
    .map(parseManifest);
}

test('with every linked library merged in, the app has the permissions that it needs and no others', () => {
  const asked = [manifest, ...libraryManifests()].flatMap(each =>
    namesOf(each['uses-permission']),
  );

  const merged = difference(
    uniq(asked),
    removedAmong(manifest['uses-permission']),
  );

  expect(merged.sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CALENDAR',
    // Alarms are lost when the phone restarts, and notifee sets them again.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    // Notification events and widget redraws run with the screen off.
    'android.permission.WAKE_LOCK',
  ]);
});

test.each(WIDGET_NAMES)(
  'the %s widget has a receiver that is redrawn every half hour',
  name => {
    const receiver = application.receiver.find(
      each => each.name === `.widget.${name}`,
    );
    const {resource} = receiver['meta-data'][0];
    const [provider] = parseXml(
      readText(`${MAIN}/res/${resource.slice(1)}.xml`),
    )['appwidget-provider'];

    expect(namesOf(receiver['intent-filter'][0].action)).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
      expect.stringMatching(/\.WIDGET_CLICK$/),
    ]);
    expect(provider.updatePeriodMillis).toBe('1800000');
  },
);

test('every class of ours that the manifest names is declared', () => {
  const declared = filesIn(MAIN, /\.kt$/)
    .map(readText)
    .flatMap(source => {
      const [, subpackage] = source.match(/^package com\.loudyears\.app(.*)/);
      return [...source.matchAll(/^class (\w+)/gm)].map(
        ([, name]) => `${subpackage}.${name}`,
      );
    });

  const named = namesOf([
    application,
    ...application.activity,
    ...application.receiver,
  ]);

  expect(named.sort()).toEqual(declared.sort());
});

test('every resource that is referred to exists', () => {
  const declared = filesIn(`${MAIN}/res`, /\.xml$/).flatMap(path => {
    const values = parseXml(readText(path)).resources?.[0];
    return values
      ? Object.entries(values).flatMap(([kind, items]) =>
          namesOf(items).map(name => `@${kind}/${name}`),
        )
      : `@${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`;
  });
  const [, notificationIcon] = readText(
    'src/adapters/reminders/notificationContent.ts',
  ).match(/smallIcon: '(\w+)'/);
  // The widget library supplies rn_widget, and AppCompat what starts with abc_.
  const used = filesIn(MAIN, /\.xml$/).flatMap(
    path => readText(path).match(/@\w+\/(?!rn_widget|abc_)\w+/g) ?? [],
  );

  expect(
    difference([...used, `@drawable/${notificationIcon}`], declared),
  ).toEqual([]);
});

test('the app opens its own links', () => {
  const filters = application.activity[0]['intent-filter'];

  expect(filters.flatMap(filter => filter.data)).toContainEqual({
    scheme: 'loudyears',
  });
});

test('the app may ask whether Instagram is installed', () => {
  expect(namesOf(manifest.queries[0].package)).toEqual([
    'com.instagram.android',
  ]);
});

test('other apps are not served the widgets’ pictures', () => {
  expect(removedAmong(application.provider)).toContain(
    'com.reactnativeandroidwidget.RNWidgetImageProvider',
  );
});

test('the install referrer is left out of the build', () => {
  expect(readText('android/build.gradle')).toContain(
    'exclude group: "com.android.installreferrer"',
  );
});

test.each(['onCreate', 'onNewIntent'])(
  '%s keeps a shared text file before expo-sharing can drop it',
  method => {
    const activity = readText(`${MAIN}/java/com/loudyears/app/MainActivity.kt`);

    const beforeSuper = activity.slice(
      activity.indexOf(`fun ${method}(`),
      activity.indexOf(`super.${method}(`),
    );

    expect(beforeSuper).toContain('keepSharedTextFile(intent)');
  },
);
