import { Module } from '@nestjs/common';
import { CardImportRepository } from './card-import.repository.ts';
import { CardImportService } from './card-import.service.ts';

@Module({ providers: [CardImportRepository, CardImportService], exports: [CardImportService] })
export class CardImportModule {}
