import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { reactNative, run } from './run';

interface LinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<'ios' | 'android', object | null> }
  >;
}

function specNameOf(library: string): string | undefined {
  const manifest = readFileSync(`node_modules/${library}/package.json`, 'utf8');
  return JSON.parse(manifest).codegenConfig?.name;
}

export function checkLinking(output: string) {
  const libraries = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );

  const config: LinkingConfig = JSON.parse(reactNative(['config']));
  for (const library of libraries) {
    const platforms = config.dependencies[library]?.platforms;
    assert(platforms?.android, `${library} is not autolinked on Android`);
    assert(platforms.ios, `${library} is not autolinked on iOS`);
  }

  run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${output}/codegen`,
  ]);
  const specs = libraries.flatMap(library => specNameOf(library) ?? []);
  for (const spec of specs) {
    for (const header of [
      `android/app/build/generated/source/codegen/jni/${spec}.h`,
      `build/generated/ios/ReactCodegen/${spec}/${spec}.h`,
    ]) {
      assert(
        existsSync(`${output}/codegen/${header}`),
        `Codegen wrote no ${header}`,
      );
    }
  }

  return `${libraries.length} native libraries are autolinked, and codegen ran for the ${specs.length} with a spec`;
}
