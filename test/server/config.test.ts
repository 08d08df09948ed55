import { readSettings } from '../../server/src/config';

const REQUIRED = {
  DATABASE_URL: 'postgresql://kokomaru:secret@db.example/kokomaru',
  MODEL_BASE_URL: 'https://model.example/v1',
  MODEL_NAME: 'vision',
  BILLING_URL: 'https://billing.example',
  BILLING_API_KEY: 'key',
};

test('names every missing setting at once', () => {
  const faults = Object.keys(REQUIRED).map(name => `${name} is not set`);
  expect(() => readSettings({})).toThrow(new Error(faults.join('; ')));
});

test('trims settings, and takes a blank one as not set', () => {
  const settings = readSettings({
    ...REQUIRED,
    PORT: '',
    MODEL_API_KEY: ' key\n',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });

  expect(settings).toMatchObject({
    PORT: 8787,
    MODEL_API_KEY: 'key',
    MODEL_COORDINATES: 'pixels',
    TRUST_PROXY: ['loopback', '10.0.0.0/8'],
  });
});

test.each([
  [
    'DATABASE_URL',
    'mysql://me:secret@db.example',
    'must be a postgresql:// address',
  ],
  ['MODEL_BASE_URL', 'model.example:8000', 'must be an http(s) address'],
  [
    'MODEL_COORDINATES',
    'percent',
    'must be one of pixels, thousandths, thousandths_yx',
  ],
  ['PORT', 'eighty', 'must be a whole number from 0 to 65535'],
  ['PORT', '70000', 'must be a whole number from 0 to 65535'],
  ['TRUST_PROXY', 'true', "must list your proxies' addresses or CIDR ranges"],
])(
  'says what is wrong with %s=%s, without repeating it',
  (name, value, fault) => {
    expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
      new Error(`${name} ${fault}`),
    );
  },
);
