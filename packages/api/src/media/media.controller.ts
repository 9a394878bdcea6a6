import { Controller, Get, Header, Param, Post, Req, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { Access } from '../access/access.decorator.ts';
import type { AuthUser } from '../access/auth-user.ts';
import { CurrentUser } from '../access/current-user.decorator.ts';
import { ApiError } from '../http/api-error.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import {
  mediaParamsSchema,
  uploadedMediaSchema,
  type MediaParams,
  type MediaVariant,
  type UploadedMedia,
} from './media.schemas.ts';
import { MediaService } from './media.service.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const JPEG_RESPONSE = { content: { 'image/jpeg': { schema: BINARY_SCHEMA } } };

/** A shared cache would keep serving a photo after its post has been hidden. */
const CACHE_CONTROL = 'private';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    return await (await request.file())?.toBuffer();
  } catch (error) {
    // The parser reports a malformed body as a plain Error; the plugin's own errors carry a status.
    if (!(error instanceof Error) || 'statusCode' in error) throw error;
    throw new ApiError('validation_failed', `file: ${error.message}`, { field: 'file' });
  }
}

@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @Access('member')
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } } })
  @ResponseSchema(uploadedMediaSchema, 201)
  async uploadMedia(@CurrentUser() user: AuthUser, @Req() request: FastifyRequest): Promise<UploadedMedia> {
    const file = await readUploadedFile(request);
    if (!file) throw new ApiError('validation_failed', 'file is missing', { field: 'file' });
    return this.mediaService.storeImage(user.id, file);
  }

  @Get(':mediaId')
  @Access('guest')
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOkResponse(JPEG_RESPONSE)
  getMedia(
    @Param({ schema: mediaParamsSchema }) { mediaId }: MediaParams,
    @CurrentUser() viewer?: AuthUser,
  ): Promise<StreamableFile> {
    return this.createImageResponse(mediaId, 'full', viewer);
  }

  @Get(':mediaId/thumbnail')
  @Access('guest')
  @Header('Cache-Control', CACHE_CONTROL)
  @ApiOkResponse(JPEG_RESPONSE)
  getMediaThumbnail(
    @Param({ schema: mediaParamsSchema }) { mediaId }: MediaParams,
    @CurrentUser() viewer?: AuthUser,
  ): Promise<StreamableFile> {
    return this.createImageResponse(mediaId, 'thumbnail', viewer);
  }

  private async createImageResponse(
    mediaId: string,
    variant: MediaVariant,
    viewer?: AuthUser,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.mediaService.readImage(mediaId, variant, viewer), {
      type: 'image/jpeg',
    });
  }
}
