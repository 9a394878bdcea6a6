import { Module } from '@nestjs/common';
import { HallDirectoryRepository } from '../halls/directory/hall-directory.repository.ts';
import { HallsRepository } from '../halls/halls.repository.ts';
import { StationsRepository } from '../halls/stations.repository.ts';
import { ModelsRepository } from '../models/models.repository.ts';
import { CatalogImportService } from './catalog-import.service.ts';

@Module({
  providers: [
    CatalogImportService,
    HallDirectoryRepository,
    HallsRepository,
    ModelsRepository,
    StationsRepository,
  ],
  exports: [CatalogImportService],
})
export class CatalogImportModule {}
