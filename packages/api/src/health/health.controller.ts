import { Controller, Get, type BeforeApplicationShutdown } from '@nestjs/common';
import { z } from 'zod';
import { Access } from '../access/access.decorator.ts';
import { ApiError } from '../http/api-error.ts';
import { ResponseSchema } from '../http/response-schema.decorator.ts';
import { HealthRepository } from './health.repository.ts';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

type Health = z.infer<typeof healthSchema>;

@Controller('health')
export class HealthController implements BeforeApplicationShutdown {
  private isShuttingDown = false;

  constructor(private readonly healthRepository: HealthRepository) {}

  beforeApplicationShutdown(): void {
    this.isShuttingDown = true;
  }

  @Get('live')
  @Access('guest')
  @ResponseSchema(healthSchema)
  getLiveness(): Health {
    return { status: 'ok' };
  }

  @Get('ready')
  @Access('guest')
  @ResponseSchema(healthSchema)
  async getReadiness(): Promise<Health> {
    if (this.isShuttingDown) throw new ApiError('service_unavailable', 'The server is shutting down');
    if (await this.healthRepository.isDatabaseReachable()) return { status: 'ok' };
    throw new ApiError('service_unavailable', 'PostgreSQL is unreachable');
  }
}
