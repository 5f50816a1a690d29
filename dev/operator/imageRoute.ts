import { idParamsSchema } from '@balam/contract/route';
import type { HttpApp } from '@balam/server/infrastructure/http/app';
import { renderStoryImage } from '../sample-data/stories.ts';

export function registerImageRoute(app: HttpApp): void {
  app.get('/images/:id.svg', { schema: { params: idParamsSchema } }, ({ params }, reply) => {
    const image = renderStoryImage(params.id);
    return image ? reply.type('image/svg+xml').send(image) : reply.code(404).send();
  });
}
