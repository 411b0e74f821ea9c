import type { Express } from 'express';
import Joi from 'joi';
import { courseKeyOf } from '../backups/lookUp';
import { expectedVersionSchema } from '../backups/packing';
import { readJson } from '../http/input';
import type { Services } from '../Services';
import { publish, stopSharing } from './publish';

const publishSchema = Joi.object<{ remoteVersion: number | null }>({
  remoteVersion: expectedVersionSchema,
});

export function publishRoutes(app: Express, services: Services): void {
  app
    .route('/courses/:id/share')
    .post(async (request, response) => {
      const course = courseKeyOf(request, response);
      const body = await readJson(request, response, publishSchema);
      response.json(await publish(services, course, body.remoteVersion));
    })
    .delete(async (request, response) => {
      await stopSharing(services, courseKeyOf(request, response));
      response.sendStatus(204);
    });
}
