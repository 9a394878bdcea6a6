import { Injectable } from '@nestjs/common';
import type { MachineModel, SlotModel } from '@rokuscope/shared';
import { ApiError } from '../http/api-error.ts';
import { ModelsRepository, type Catalog } from './models.repository.ts';

@Injectable()
export class ModelsService {
  private cachedCatalog: Catalog | undefined;

  constructor(private readonly modelsRepository: ModelsRepository) {}

  /** Every call checks the version in the database, so an import takes effect without a restart. */
  async getCatalog(): Promise<Catalog> {
    const catalog = await this.modelsRepository.getCatalog(this.cachedCatalog);
    this.cachedCatalog = catalog;
    return catalog;
  }

  /** The result is cached and shared between requests, so callers must not mutate it. */
  async listModels(): Promise<MachineModel[]> {
    return (await this.getCatalog()).models;
  }

  async getModel(modelId: string): Promise<MachineModel> {
    const model = await this.modelsRepository.findModel(modelId);
    if (!model) throw new ApiError('not_found', `modelId (${modelId}) is not in the catalogue`);
    return model;
  }

  async getSlotModel(modelId: string): Promise<SlotModel> {
    const model = await this.getModel(modelId);
    if (model.kind !== 'slot')
      throw new ApiError('validation_failed', `modelId (${modelId}) is not a slot`, { field: 'modelId' });
    return model;
  }
}
