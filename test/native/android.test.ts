import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { BILLING_RETURN_URL } from '../../contract/billing';
import { dependencies } from '../../package.json';

const MAIN = 'android/app/src/main';
const text = file => readFileSync(file, 'utf8');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const xml = file => parser.parse(text(file));

const [manifest] = xml(`${MAIN}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const sourceFiles = readdirSync(MAIN, { recursive: true }).map(
  file => `${MAIN}/${file}`,
);
const xmlFiles = sourceFiles.filter(file => file.endsWith('.xml'));

it.each(xmlFiles)('%s parses and names only resources that exist', file => {
  expect(XMLValidator.validate(text(file))).toBe(true);

  const values = xmlFiles
    .filter(name => name.includes('/values/'))
    .map(text)
    .join();
  const missing = [...text(file).matchAll(/@(\w+)\/(?!abc_)(\w+)/g)].filter(
    ([, type, name]) =>
      !values.includes(`<${type} name="${name}"`) &&
      !sourceFiles.some(path =>
        new RegExp(`/${type}[^/]*/${name}\\.`).test(path),
      ),
  );
  expect(missing.map(([reference]) => reference)).toEqual([]);
});

it("asks only for the permissions it uses, the libraries' included", () => {
  const libraries = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(file => xml(file).manifest[0]);
  const permissions = new Set();

  for (const source of [...libraries, manifest]) {
    for (const { name, node } of source['uses-permission'] ?? []) {
      permissions[node === 'remove' ? 'delete' : 'add'](name);
    }
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it('keeps guides out of backups and transfers', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [rules] = xml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
    'data-extraction-rules'
  ];
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way][0].exclude.map(rule => rule.domain)).toEqual(
      expect.arrayContaining(['file', 'database']),
    );
  }
});

it('receives the billing return link and shared pictures in its one activity', () => {
  const filterFor = action =>
    activity['intent-filter'].find(
      filter => filter.action[0].name === `android.intent.action.${action}`,
    );

  expect(activity.launchMode).toBe('singleTask');
  expect(BILLING_RETURN_URL).toMatch(`${filterFor('VIEW').data[0].scheme}://`);
  expect(filterFor('VIEW').category).toContainEqual({
    name: 'android.intent.category.BROWSABLE',
  });
  expect(filterFor('SEND')).toMatchObject({
    category: [{ name: 'android.intent.category.DEFAULT' }],
    data: [{ mimeType: 'image/*' }],
  });
});

it('holds what speech, navigation and large text need', () => {
  expect(manifest.queries[0].intent[0].action).toEqual([
    { name: 'android.intent.action.TTS_SERVICE' },
  ]);
  expect(activity.configChanges.split('|')).toContain('fontScale');
  expect(text('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
  expect(text(`${MAIN}/java/app/kokomaru/MainActivity.kt`)).toMatch(
    /RNScreensFragmentFactory\(\).*super\.onCreate\(savedInstanceState\)/s,
  );
});

it.each([
  ['values', 'Kokomaru'],
  ['values-ja', 'ここまる'],
])('is named in %s', (folder, name) => {
  expect(xml(`${MAIN}/res/${folder}/strings.xml`).resources[0].string).toEqual([
    { name: 'app_name', '#text': name },
  ]);
});

it('leaves cleartext and the debug key to debug builds', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  const [, release] = /buildTypes \{.*?release \{(.*?)\}/s.exec(
    text('android/app/build.gradle'),
  );
  expect(release.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});
