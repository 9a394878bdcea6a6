import { Injectable } from '@nestjs/common';
import type { MachineModel, SlotModel } from '@rokuscope/shared';
import { ApiError } from '../http/api-error.ts';
import { ModelsRepository } from './models.repository.ts';

@Injectable()
export class ModelsService {
  constructor(private readonly modelsRepository: ModelsRepository) {}

  listModels(): Promise<MachineModel[]> {
    return this.modelsRepository.listModels();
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
