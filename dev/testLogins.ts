import type { SignUpRequest } from '@/services/api/schema.gen';

export const TEST_LOGINS: SignUpRequest[] = [
  { email: 'anna@example.com', password: 'tercio-dev', nickname: 'maduro_fan' },
  { email: 'marco@example.com', password: 'tercio-dev', nickname: 'lancero38' },
];
