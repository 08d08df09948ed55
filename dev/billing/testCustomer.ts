export interface Login {
  email: string;
  password: string;
}

export const TEST_LOGIN: Login = {
  email: 'test@example.com',
  password: 'kokomaru-test',
};

export const TEST_CARDS = ['succeeds', 'refused', 'late'] as const;

export type TestCard = (typeof TEST_CARDS)[number];
