import { Controller, Get } from '@nestjs/common';
import { Access } from '../access/access.decorator.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  catalogVersionSchema,
  modelListSchema,
  type CatalogVersion,
  type ModelList,
} from './models.schemas.ts';
import { ModelsService } from './models.service.ts';

@Controller('models')
export class ModelsController {
  constructor(private readonly modelsService: ModelsService) {}

  /** The app keeps the whole catalogue offline, so the list has one page. */
  @Get()
  @Access('guest')
  @ResponseSchema(modelListSchema)
  async listModels(): Promise<ModelList> {
    return { items: await this.modelsService.listModels(), nextCursor: null };
  }

  @Get('version')
  @Access('guest')
  @ResponseSchema(catalogVersionSchema)
  async getCatalogVersion(): Promise<CatalogVersion> {
    const { version } = await this.modelsService.getCatalog();
    return { version };
  }
}
