import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { ServerDependencies } from '../adapters/adapters.module.ts';
import { AppModule } from '../app.module.ts';
import { errorResponseSchema } from '../http/api-error.ts';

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

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
