import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { SERVER_CONFIG, type ServerConfig } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { MEDIA_VARIANTS, type MediaVariant } from './media.schemas.ts';

/** The photo files in MEDIA_DIRECTORY. */
@Injectable()
export class MediaFiles {
  private readonly logger = new Logger(MediaFiles.name);

  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  async writeFiles(mediaId: string, images: Record<MediaVariant, Buffer>): Promise<void> {
    try {
      await mkdir(this.getDirectory(mediaId), { recursive: true });
      for (const variant of MEDIA_VARIANTS) await writeFile(this.getPath(mediaId, variant), images[variant]);
    } catch (error) {
      this.logger.error(`MEDIA_DIRECTORY is full or unwritable: ${(error as Error).message}`);
      throw new ApiError('media_storage_unavailable', 'The media directory is full or unwritable');
    }
  }

  /** Returns undefined when the file does not exist. */
  readFile(mediaId: string, variant: MediaVariant): Promise<Buffer | undefined> {
    return readFile(this.getPath(mediaId, variant)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return undefined;
      throw error;
    });
  }

  async removeFiles(mediaId: string): Promise<void> {
    for (const variant of MEDIA_VARIANTS) await rm(this.getPath(mediaId, variant), { force: true });
  }

  private getDirectory(mediaId: string): string {
    return join(this.config.MEDIA_DIRECTORY, 'posts', mediaId.slice(0, 2));
  }

  private getPath(mediaId: string, variant: MediaVariant): string {
    return join(this.getDirectory(mediaId), `${mediaId}-${variant}.jpg`);
  }
}
