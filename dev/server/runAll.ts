import './main';
import { runExpo } from './expo';
import { devSettings } from './settings';

const appPort = process.env.APP_PORT ?? '8081';
const reach = devSettings.host === '127.0.0.1' ? '--localhost' : '--lan';
const expo = runExpo(['start', '--web', reach, '--port', appPort], {
  EXPO_PUBLIC_API_URL: devSettings.publicUrl,
});
expo.on('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM', 'exit']) process.on(signal, () => expo.kill());

console.log(`  App          http://localhost:${appPort}\n`);
