import {existsSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

it.each([
  'android/app/build.gradle',
  'ios/Stillscope.xcodeproj/project.pbxproj',
])('%s refers to the installed icon and PDF fonts', projectPath => {
  const fontPaths = readFileSync(projectPath, 'utf8').match(
    /node_modules\/\S+\.ttf/g,
  );

  expect(fontPaths.filter(existsSync).map(path => basename(path))).toEqual([
    'antoutline.ttf',
    'Inter_400Regular.ttf',
    'Inter_600SemiBold.ttf',
  ]);
});
