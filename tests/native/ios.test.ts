import { readFileSync } from 'node:fs';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { fontFamilies } from '../../src/presentation/theme/typography';
import { findCaptures, readText } from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readText('ios/Fanfold/Info.plist');
const project = readText('ios/Fanfold.xcodeproj/project.pbxproj');
const fontFileNames = Object.values(fontFamilies).map(
  family => `${family}.ttf`,
);

/** Returns the distinct values of a build setting across the configurations. */
function findBuildSettingValues(name: string): string[] {
  return [
    ...new Set(findCaptures(project, new RegExp(`\\b${name} = (.+);`, 'g'))),
  ];
}

it('has the bundle id that the server lists in apple-app-site-association', () => {
  expect(findBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    'com.fanfold.app',
  ]);
});

it('has the version of package.json', () => {
  expect(findBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
});

it('starts the component that index.js registers', () => {
  expect(readText('ios/Fanfold/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

it('declares the scene delegate', () => {
  expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
});

it('has usage descriptions for photos only', () => {
  expect(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual([
    'PhotoLibraryAdd',
    'PhotoLibrary',
  ]);
});

it('keeps App Transport Security enabled', () => {
  expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

it('handles the fanfold scheme', () => {
  expect(infoPlist).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>fanfold</,
  );
});

it('associates the API host with the app', () => {
  const [path] = findBuildSettingValues('CODE_SIGN_ENTITLEMENTS');

  expect(readText(`ios/${path}`)).toContain('applinks:$(API_HOST)');
});

it.each(fontFileNames)('registers the font %s', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  },
);

it('has an icon without an alpha channel, which the App Store refuses', () => {
  const icon = readFileSync(
    'ios/Fanfold/Images.xcassets/AppIcon.appiconset/icon.png',
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
