import { Injectable } from '@nestjs/common';
import { AiService } from '../../ai/ai.service.ts';
import { encodeFullImage } from '../../media/encode-image.ts';
import { ModelsService } from '../../models/models.service.ts';
import type { Caller } from '../../rate-limits/caller.ts';
import type { PhotoJudgement, PhotoJudgementRequest } from './photo-judgements.schemas.ts';
import { createPhotoPrompt } from './photo.prompt.ts';

@Injectable()
export class PhotoJudgementsService {
  constructor(
    private readonly aiService: AiService,
    private readonly modelsService: ModelsService,
  ) {}

  /** `photo` is never stored. It is re-encoded, which removes its metadata, before it is sent to the LLM. */
  async judgePhoto({ modelId, photo, lang }: PhotoJudgementRequest, caller: Caller): Promise<PhotoJudgement> {
    const model = await this.modelsService.getSlotModel(modelId);
    const { areReelsLegible, judgement, reason } = await this.aiService.runTask(async () => {
      const jpegImage = await encodeFullImage(Buffer.from(photo, 'base64'));
      return createPhotoPrompt(model, jpegImage, lang);
    }, caller);
    return { judgement: areReelsLegible ? judgement : 'unsure', reason };
  }
}
