import { Module } from '@nestjs/common';
import { CardsController } from './cards.controller.ts';
import { CardsRepository } from './cards.repository.ts';
import { CardsService } from './cards.service.ts';
import { PacksRepository } from './packs.repository.ts';

@Module({
  controllers: [CardsController],
  providers: [CardsRepository, CardsService, PacksRepository],
  exports: [CardsService],
})
export class CardsModule {}
