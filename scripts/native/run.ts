import { execFileSync } from 'node:child_process';

/** Quiet when it works; a failure throws with what the program printed. */
export const run = (program: string, args: string[], env = process.env) =>
  execFileSync(program, args, {
    env,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const reactNative = (args: string[], env?: NodeJS.ProcessEnv) =>
  run('node_modules/.bin/react-native', args, env);
