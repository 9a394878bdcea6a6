import { Module, type DynamicModule } from '@nestjs/common';
import { AccessModule } from './access/access.module.ts';
import { AdaptersModule, type ServerDependencies } from './adapters/adapters.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { EstimatesModule } from './estimates/estimates.module.ts';
import { HealthModule } from './health/health.module.ts';
import { ModelsModule } from './models/models.module.ts';

@Module({ imports: [AccessModule, DatabaseModule, EstimatesModule, HealthModule, ModelsModule] })
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [AdaptersModule.register(dependencies)] };
  }
}
