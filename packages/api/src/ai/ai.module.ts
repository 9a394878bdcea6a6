import { Module } from '@nestjs/common';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { AiProviderController } from './ai-provider.controller.ts';
import { AiService } from './ai.service.ts';

@Module({
  imports: [RateLimitsModule],
  controllers: [AiProviderController],
  providers: [AiService],
  exports: [AiService],
})
export class AiModule {}
