import multipart from '@fastify/multipart';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { AccountDeletionModule } from '../account/account-deletion.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { MediaFiles } from './media-files.ts';
import { MediaController } from './media.controller.ts';
import { MediaRepository } from './media.repository.ts';
import { MediaService } from './media.service.ts';

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

@Module({
  imports: [AccountDeletionModule, RateLimitsModule],
  controllers: [MediaController],
  providers: [MediaFiles, MediaRepository, MediaService],
  exports: [MediaService],
})
export class MediaModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    this.adapterHost.httpAdapter
      .getInstance<FastifyInstance>()
      .register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } });
  }
}
