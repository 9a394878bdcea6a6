import { Module } from '@nestjs/common';
import { AccountDeletionModule } from '../account/account-deletion.module.ts';
import { AccountsModule } from '../account/accounts.module.ts';
import { AuthModule } from '../account/auth/auth.module.ts';
import { DeletionFormService } from './deletion-form.service.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { PrivacyPageController } from './privacy-page.controller.ts';

@Module({
  imports: [AccountDeletionModule, AccountsModule, AuthModule],
  controllers: [DeletionPageController, PrivacyPageController],
  providers: [DeletionFormService],
})
export class LegalPagesModule {}
