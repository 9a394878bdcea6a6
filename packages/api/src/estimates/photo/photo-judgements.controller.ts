import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../../access/access.decorator.ts';
import { ResponseSchema } from '../../http/response-schema.decorator.ts';
import { CurrentCaller, type Caller } from '../../rate-limits/caller.ts';
import {
  photoJudgementRequestSchema,
  photoJudgementSchema,
  type PhotoJudgement,
  type PhotoJudgementRequest,
} from './photo-judgements.schemas.ts';
import { PhotoJudgementsService } from './photo-judgements.service.ts';

@Controller('ai')
export class PhotoJudgementsController {
  constructor(private readonly photoJudgementsService: PhotoJudgementsService) {}

  @Post('photo')
  @Access('guest')
  @ResponseSchema(photoJudgementSchema)
  judgeReelPhoto(
    @Body({ schema: photoJudgementRequestSchema }) request: PhotoJudgementRequest,
    @CurrentCaller() caller: Caller,
  ): Promise<PhotoJudgement> {
    return this.photoJudgementsService.judgePhoto(request, caller);
  }
}
