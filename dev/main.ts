import closeWithGrace from 'close-with-grace';
import { readDevSettings } from './server/devSettings';
import { startDevStack } from './server/startDevStack';

/** As Node and Vite each word it. */
const BUSY_PORTS = {
  PORT: /EADDRINUSE.*:(\d+)$/,
  PREVIEW_PORT: /^Port (\d+) is already in use/,
};

function explain({ message }: Error) {
  for (const [setting, pattern] of Object.entries(BUSY_PORTS)) {
    const port = message.match(pattern)?.[1];
    if (port) {
      return `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`;
    }
  }
  return message;
}

async function main() {
  const settings = readDevSettings(process.env);
  const { previewUrl, apiUrl, model, close } = await startDevStack({
    port: settings.PORT,
    previewPort: settings.PREVIEW_PORT,
    devHost: settings.DEV_HOST,
    asksPerMinute: settings.ASKS_PER_MINUTE,
    modelSettings: process.env,
  });
  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await close();
  });

  const answering = model.isStandIn
    ? 'the stand-in, not an AI (set MODEL_BASE_URL for a real one)'
    : model.name;
  console.log(`
  Kokomaru is running. Ctrl-C stops it.

  Preview  ${previewUrl}
  Server   ${apiUrl}
  Model    ${answering}
  Billing  the stand-in, which moves no money
`);
}

main().catch((error: Error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
