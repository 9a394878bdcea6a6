import { Module } from '@nestjs/common';
import { RateLimitsRepository } from './rate-limits.repository.ts';
import { RateLimitsService } from './rate-limits.service.ts';

@Module({ providers: [RateLimitsRepository, RateLimitsService], exports: [RateLimitsService] })
export class RateLimitsModule {}
