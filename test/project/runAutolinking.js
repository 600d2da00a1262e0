import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from './projectFiles';

const CLI_PATH = require.resolve('expo/bin/autolinking');

function runCommand(command, platform) {
  const output = execFileSync(
    process.execPath,
    [CLI_PATH, command, '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT },
  );
  return JSON.parse(output);
}

/** Runs the two commands from which Gradle and CocoaPods get their libraries. */
export function runAutolinking(platform) {
  const { dependencies } = runCommand('react-native-config', platform);
  const { modules, configuration } = runCommand(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return {
    reactNativeModules: Object.values(dependencies),
    expoModules: modules,
    configuration,
  };
}
