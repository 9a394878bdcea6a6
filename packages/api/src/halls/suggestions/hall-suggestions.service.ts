import { Injectable } from '@nestjs/common';
import { getTokyoDate, MAX_POSITION_CORRECTION_M, resolveInstalledModels } from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import { ApiError } from '../../http/api-error.ts';
import { ModelsService } from '../../models/models.service.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { hasSameName } from '../hall-matcher.ts';
import { HallsService } from '../halls.service.ts';
import { validateAccuracy, validatePosition } from '../validate-position.ts';
import { HallSuggestionsRepository } from './hall-suggestions.repository.ts';
import type { HallChange, NewHallChange } from './hall-suggestions.schemas.ts';

const DAILY_LIMIT: RateLimit = {
  scope: 'hall_suggestion_user_day',
  limit: 20,
  period: 'day',
  errorCode: 'suggestion_limit_reached',
};

@Injectable()
export class HallSuggestionsService {
  constructor(
    private readonly clock: Clock,
    private readonly hallsService: HallsService,
    private readonly hallSuggestionsRepository: HallSuggestionsRepository,
    private readonly modelsService: ModelsService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async createSuggestion(userId: string, request: HallChange): Promise<void> {
    const observedOn = this.getObservationDate(request);
    await this.validateChange(request);
    const change = await this.resolveModels(request);
    await this.rateLimitsService.consumeLimit(DAILY_LIMIT, userId);
    await this.hallSuggestionsRepository.upsertSuggestion(userId, change, observedOn);
  }

  /** Throws hall_already_listed when a hall of the same name operates nearby. */
  async validateNewHall({ name, lat, lng, accuracyM }: NewHallChange): Promise<void> {
    if (accuracyM !== null) validateAccuracy(accuracyM);
    const newHall = { name, lat, lng, isLocationApproximate: accuracyM === null };
    const { items: nearbyHalls } = await this.hallsService.listNearbyHalls({ lat, lng });
    const listedHall = nearbyHalls.find((hall) => hasSameName(hall, newHall));
    if (listedHall)
      throw new ApiError('hall_already_listed', `name (${name}) matches hall (${listedHall.id})`, {
        hallId: listedHall.id,
      });
  }

  private async validateChange(change: HallChange): Promise<void> {
    if (change.kind === 'newHall') return this.validateNewHall(change);
    const isReopening = change.kind === 'closure' && !change.isClosed;
    const hall = await (isReopening
      ? this.hallsService.getHall(change.hallId)
      : this.hallsService.getOperatingHall(change.hallId));
    if (change.kind === 'position') validatePosition(change, hall, MAX_POSITION_CORRECTION_M);
  }

  private getObservationDate(change: HallChange): string {
    const today = getTokyoDate(this.clock.getCurrentDate());
    if (change.kind !== 'installedModels' || !change.observedOn) return today;
    if (change.observedOn > today)
      throw new ApiError('validation_failed', `observedOn (${change.observedOn}) is after today (${today})`);
    return change.observedOn;
  }

  private async resolveModels(change: HallChange): Promise<HallChange> {
    if (change.kind !== 'installedModels') return change;
    const models = await this.modelsService.listModels();
    return { ...change, installedModels: resolveInstalledModels(change.installedModels, models) };
  }
}
