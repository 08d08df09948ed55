import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';
import xcode from 'xcode';
import { BILLING_RETURN_URL } from '../../contract/billing';

const APP = 'ios/Kokomaru';
const text = file => readFileSync(`${APP}/${file}`, 'utf8');

/** `plist` is an ES module, which Jest cannot load. */
function readPlist(file) {
  const script = `import('plist').then(({ parse }) => console.log(JSON.stringify(parse(process.argv[1]))))`;
  return JSON.parse(execFileSync(process.execPath, ['-e', script, text(file)]));
}

const readStrings = language =>
  Object.fromEntries(
    text(`${language}.lproj/InfoPlist.strings`)
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
  );

const info = readPlist('Info.plist');
const project = xcode.project(`${APP}.xcodeproj/project.pbxproj`).parseSync();
const objects = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);

function filesBuiltBy(phaseKind) {
  const phase = project
    .getFirstTarget()
    .firstTarget.buildPhases.map(({ value }) => objects[value])
    .find(({ isa }) => isa === phaseKind);
  return phase.files
    .map(({ value }) => objects[objects[value].fileRef])
    .flatMap(file => file.children?.map(({ value }) => objects[value]) ?? file)
    .map(file => file.path.replace('Kokomaru/', ''))
    .sort();
}

it('builds every source and resource', () => {
  const sources = filesBuiltBy('PBXSourcesBuildPhase');
  const resources = filesBuiltBy('PBXResourcesBuildPhase');

  expect(sources).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
  expect(resources).toEqual([
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    'en.lproj/InfoPlist.strings',
    'ja.lproj/InfoPlist.strings',
  ]);
  expect(
    [...sources, ...resources].filter(file => !existsSync(`${APP}/${file}`)),
  ).toEqual([]);
});

it('has no dangling reference in the project', () => {
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);
  expect(ids.filter(id => !objects[id])).toEqual([]);
});

it('starts from a scene and receives the billing return link', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(BILLING_RETURN_URL).toMatch(
    `${info.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`,
  );
});

it('has its name and only the photo permissions, in both languages', () => {
  const permissions = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(permissions).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(text('../Podfile')).toContain("setup_permissions(['PhotoLibrary'])");

  expect(info).toMatchObject(readStrings('en'));
  expect(readStrings('ja')).toEqual({
    CFBundleDisplayName: 'ここまる',
    ...Object.fromEntries(
      permissions.map(key => [key, expect.stringMatching(/。$/)]),
    ),
  });
  expect(project.hasKnownRegion('ja')).toBe(true);
});

it('allows HTTPS only, skips iCloud and keeps speaking behind another app', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
  });
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

it('declares the disk-space call and the data that leaves the phone', () => {
  const privacy = readPlist('PrivacyInfo.xcprivacy');

  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
  expect(
    privacy.NSPrivacyCollectedDataTypes.map(entry =>
      entry.NSPrivacyCollectedDataType.replace(
        'NSPrivacyCollectedDataType',
        '',
      ),
    ),
  ).toEqual([
    'UserID',
    'PurchaseHistory',
    'ProductInteraction',
    'PhotosorVideos',
    'OtherUserContent',
  ]);
});

it('has a store icon without alpha and a launch screen with its logo', async () => {
  const picturesOf = set =>
    Promise.all(
      JSON.parse(text(`Images.xcassets/${set}/Contents.json`)).images.map(
        ({ filename }) =>
          sharp(`${APP}/Images.xcassets/${set}/${filename}`).metadata(),
      ),
    );
  const storyboard = text(`${info.UILaunchStoryboardName}.storyboard`);
  const [, logo] = / image="(\w+)"/.exec(storyboard);

  expect(XMLValidator.validate(storyboard)).toBe(true);
  expect(await picturesOf(`${logo}.imageset`)).toMatchObject([
    { width: 240 },
    { width: 360 },
  ]);
  expect(await picturesOf('AppIcon.appiconset')).toMatchObject([
    { width: 1024, height: 1024, hasAlpha: false },
  ]);
});
