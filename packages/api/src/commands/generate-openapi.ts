import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import type { ServerDependencies } from '../adapters/adapters.module.ts';
import { AppModule } from '../app.module.ts';
import { CALM_CHAT_EVENT_SCHEMAS } from '../calm-chat/calm-chat.events.ts';
import { errorResponseSchema } from '../http/api-error.ts';
import { POSTS_EVENT_SCHEMAS } from '../posts/posts.events.ts';
import { syncRequestSchema, syncResponseSchema } from '../sync/sync.schemas.ts';

const SOCKET_EVENT_SCHEMAS = [...POSTS_EVENT_SCHEMAS, ...CALM_CHAT_EVENT_SCHEMAS];

// Preview mode instantiates no provider, so the dependencies are never read.
const app = await NestFactory.create(AppModule.register({} as ServerDependencies), new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

const description = new DocumentBuilder()
  .setTitle('Rokuscope API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addGlobalResponse({ status: 'default', standardSchema: errorResponseSchema })
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_, methodName) => methodName,
});

// Swagger emits only the components that a route refers to. A second document declares the socket payloads
// and the generic sync messages as a response, and only its components are kept.
const extraDescription = new DocumentBuilder()
  .addGlobalResponse({
    status: 'default',
    standardSchema: z.union([...SOCKET_EVENT_SCHEMAS, syncRequestSchema, syncResponseSchema]),
  })
  .build();
const extraSchemas = SwaggerModule.createDocument(app, extraDescription).components?.schemas;
document.components = {
  ...document.components,
  schemas: { ...document.components?.schemas, ...extraSchemas },
};

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
