// Checks the phone build as far as is possible without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative, resolve, sep } from 'node:path';
import { fileURLToPath, URL } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const PLATFORMS = ['ios', 'android'];
const NON_RELEASE_DIRECTORIES = ['dev', 'e2e', '__tests__'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const packageJson = readJson(join(ROOT, 'package.json'));

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function runCommand(command, args) {
  return execFileSync(command, args, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' });
}

function runReactNative(...args) {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map(path => join(directory, path));
}

function readFileNamed(directory, fileName) {
  const path = listFiles(directory).find(candidate => basename(candidate) === fileName);
  assert.ok(path, `fileName=${fileName} is missing from directory=${directory}`);
  return readFileSync(path, 'utf8');
}

function hasNativeCode(packageName) {
  const directory = join(ROOT, 'node_modules', packageName);
  return (
    existsSync(join(directory, 'android')) ||
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter(name => !dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `Packages are not autolinked for platform=${platform}`);
  }
  console.log(`Autolinking lists all ${nativePackages.length} native packages.`);
}

/** Joins each Objective-C method signature onto one line. */
function listObjectiveCSignatures(source) {
  return [...source.matchAll(/^- \([^;{]+/gm)].map(([text]) => text.replace(/\s+/g, ' ').trim());
}

function checkIosModule(moduleName, className, codegenDirectory) {
  const header = readFileNamed(codegenDirectory, `${packageJson.codegenConfig.name}.h`);
  const [protocol] = header.match(new RegExp(`@protocol ${moduleName}Spec[^@]+@end`));
  const implemented = listObjectiveCSignatures(
    readFileNamed(join(ROOT, 'ios/Lunula'), `${className}.mm`),
  );
  const missing = listObjectiveCSignatures(protocol).filter(text => !implemented.includes(text));
  assert.deepEqual(missing, [], `${className}.mm does not implement ${moduleName}Spec`);
}

function checkAndroidModule(moduleName, codegenDirectory) {
  const spec = readFileNamed(codegenDirectory, `${moduleName}Spec.java`);
  const source = readFileNamed(join(ROOT, 'android/app/src/main/java'), `${moduleName}Module.kt`);
  const missing = [...spec.matchAll(/public abstract \S+ (\w+)\(/g)]
    .map(([, methodName]) => methodName)
    .filter(methodName => !source.includes(`override fun ${methodName}(`));
  assert.deepEqual(missing, [], `${moduleName}Module.kt does not implement ${moduleName}Spec`);
}

function checkCodegen(outputDirectory) {
  const codegenDirectory = join(outputDirectory, 'codegen');
  runReactNative('codegen', '--outputPath', codegenDirectory);
  const modules = Object.entries(packageJson.codegenConfig.ios.modulesProvider);
  for (const [moduleName, className] of modules) {
    checkIosModule(moduleName, className, codegenDirectory);
    checkAndroidModule(moduleName, codegenDirectory);
  }
  console.log(`Codegen accepts ${modules.length} modules, and both projects define their methods.`);
}

/** Metro writes an index map, with one section for each module. */
function listBundleSources(sourceMapPath) {
  return readJson(sourceMapPath)
    .sections.flatMap(section => section.map.sources)
    .map(path => relative(ROOT, resolve(ROOT, path)));
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(outputDirectory, platform)}`,
  );

  const sources = listBundleSources(sourceMapPath);
  assert.ok(sources.includes('App.tsx'), `The platform=${platform} bundle lacks App.tsx`);
  const nonReleaseSources = sources.filter(path =>
    NON_RELEASE_DIRECTORIES.includes(path.split(sep)[0]),
  );
  assert.deepEqual(nonReleaseSources, [], `The platform=${platform} bundle has development code`);

  const compiler = join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform],
  );
  runCommand(compiler, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`The ${platform} release bundle (${sources.length} modules) compiles with Hermes.`);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'lunula-native-'));
try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  PLATFORMS.forEach(platform => checkBundle(platform, temporaryDirectory));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
