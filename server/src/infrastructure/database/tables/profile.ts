import type { Language } from '@balam/contract/primitives';
import type { Generated } from 'kysely';
import type { BooleanColumnWithDefault } from './columns.ts';

export interface ProfileTables {
  parents: {
    id: Generated<number>;
    phone: string;
    language: Language;
    biometricEnabled: BooleanColumnWithDefault;
    createdAt: Date;
    deletionRequestedAt: Date | null;
  };
}
