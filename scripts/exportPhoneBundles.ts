/** Exports the production iOS and Android bundles to dist/, and fails if either includes dev/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const platforms = ['ios', 'android'];

execFileSync(
  'node_modules/.bin/expo',
  ['export', '--source-maps', ...platforms.flatMap((platform) => ['--platform', platform])],
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.pennyglow.example',
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  },
);

for (const platform of platforms) {
  const directory = path.join('dist/_expo/static/js', platform);
  for (const name of readdirSync(directory).filter((fileName) => fileName.endsWith('.map'))) {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(path.join(directory, name), 'utf8'),
    );
    const devSource = sources.find((source) => /^\/?(dev|src\/testing)\//.test(source));
    if (devSource) throw new Error(`the ${platform} bundle includes ${devSource}`);
  }
}
