import published from '../../docs/openapi.json';
import { setUpServices } from '../support/services';

const services = setUpServices();

test('docs/openapi.json is current (npm run make:openapi)', async () => {
  const { app } = await services.startApp();
  expect(published).toEqual(JSON.parse(JSON.stringify(app.swagger())));
});
