import { signUpPerson, type PersonSketch } from '../people';
import type { DevServer } from '../start-server';

export const testLogins = [
  { email: 'an@giaplai.test', fullName: 'Nguyễn Văn An', about: 'verified' },
  { email: 'binh@giaplai.test', fullName: 'Trần Thị Bình', about: 'verified' },
  {
    email: 'cuong@giaplai.test',
    fullName: 'Lê Quốc Cường',
    verified: false,
    about: 'not verified',
  },
  { email: 'court@giaplai.test', fullName: 'Phạm Thu Hà', role: 'court', about: 'court reviewer' },
  { email: 'desk@giaplai.test', fullName: 'Võ Minh Khoa', role: 'operator', about: 'operator' },
] satisfies (PersonSketch & { about: string })[];

/** Fills an empty development database. */
export async function seed(server: DevServer): Promise<void> {
  for (const login of testLogins) await signUpPerson(server, { language: 'vi', ...login });
}
