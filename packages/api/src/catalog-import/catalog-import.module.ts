import { Module } from '@nestjs/common';
import { CatalogImportService } from './catalog-import.service.ts';

@Module({ providers: [CatalogImportService], exports: [CatalogImportService] })
export class CatalogImportModule {}
