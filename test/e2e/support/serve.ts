import closeWithGrace from 'close-with-grace';
import { AUTOMATED, startDevStack } from '../../../dev/server/startDevStack';

startDevStack(AUTOMATED).then(({ previewUrl, close }) => {
  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await close();
  });
  console.log(`Preview at ${previewUrl}`);
});
