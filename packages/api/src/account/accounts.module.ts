import { Module } from '@nestjs/common';
import { AuthTokensModule } from '../access/auth-tokens.module.ts';
import { WordFilterModule } from '../word-filter/word-filter.module.ts';
import { AccountDeletionModule } from './account-deletion.module.ts';
import { AccountsController } from './accounts.controller.ts';
import { AccountsService } from './accounts.service.ts';
import { ContactController } from './contact.controller.ts';
import { RetentionRepository } from './retention.repository.ts';
import { RetentionService } from './retention.service.ts';
import { UsersRepository } from './users.repository.ts';

@Module({
  imports: [AccountDeletionModule, AuthTokensModule, WordFilterModule],
  controllers: [AccountsController, ContactController],
  providers: [AccountsService, RetentionRepository, RetentionService, UsersRepository],
  exports: [AccountsService],
})
export class AccountsModule {}
