import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { createOpenApiDocument } from './openapi-document.js';
import { AppModule } from '../app.module.js';

// Preview mode builds the module graph without instantiating providers, so no database is needed.
const app = await NestFactory.create(AppModule, { preview: true, logger: ['error'] });
await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`);
