import type { Language } from '@balam/contract/primitives';

export interface Session {
  id: number;
  parentId: number;
  language: Language;
  refreshedAt: Date;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'operator';
  }
  interface FastifyRequest {
    /** Set on every route without `config.access`. */
    session: Session;
  }
}
