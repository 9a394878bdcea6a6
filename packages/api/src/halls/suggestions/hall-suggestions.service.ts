import { Injectable } from '@nestjs/common';
import {
  getTokyoDate,
  hasControlCharacters,
  MAX_POSITION_CORRECTION_M,
  type Coordinates,
  type Prefecture,
} from '@rokuscope/shared';
import { Clock } from '../../adapters/clock.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { ModelsService } from '../../models/models.service.ts';
import { RateLimitsService, type RateLimit } from '../../rate-limits/rate-limits.service.ts';
import { HallDirectoryService } from '../directory/hall-directory.service.ts';
import { HallsService } from '../halls.service.ts';
import { validateAccuracy, validatePosition } from '../validate-position.ts';
import { convertToHallRecord, resolveChangeModels } from './hall-change.ts';
import { HallSuggestionsRepository } from './hall-suggestions.repository.ts';
import type {
  HallChange,
  NewHallChange,
  OwnSuggestionList,
  OwnSuggestionQuery,
} from './hall-suggestions.schemas.ts';

const DAILY_LIMIT: RateLimit = {
  scope: 'hall_suggestion_user_day',
  limit: 20,
  period: 'day',
  errorCode: 'suggestion_limit_reached',
};

function validateText(field: string, text: string): void {
  if (hasControlCharacters(text))
    throw new ApiError('validation_failed', `${field} contains a control character`, { field });
}

/**
 * These rules are not in hallChangeSchema, because that schema also serialises stored suggestions that predate them.
 */
function validateValues(change: HallChange): void {
  if (change.kind === 'hours' && change.openTime === change.closeTime)
    throw new ApiError('validation_failed', `closeTime (${change.closeTime}) equals openTime`, {
      field: 'closeTime',
    });
  if (change.kind === 'installedModels') {
    for (const { modelName } of change.installedModels) validateText('modelName', modelName);
  }
  if (change.kind === 'newHall') {
    validateText('name', change.name);
    validateText('address', change.address);
  }
}

@Injectable()
export class HallSuggestionsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly hallDirectoryService: HallDirectoryService,
    private readonly hallsService: HallsService,
    private readonly hallSuggestionsRepository: HallSuggestionsRepository,
    private readonly modelsService: ModelsService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async createSuggestion(userId: string, request: HallChange): Promise<void> {
    const observedOn = this.getObservationDate(request);
    validateValues(request);
    await this.validateHall(request);
    const change = await this.addBaseModels(request);
    await this.rateLimitsService.consumeLimit(DAILY_LIMIT, userId);
    await this.database.runMemberTransaction([userId], (transaction) =>
      this.hallSuggestionsRepository.upsertSuggestion(transaction, { userId, change, observedOn }),
    );
  }

  /** Lists the newest first. */
  listOwnSuggestions(userId: string, query: OwnSuggestionQuery): Promise<OwnSuggestionList> {
    return this.hallSuggestionsRepository.listUserSuggestions(userId, query);
  }

  private async validateHall(change: HallChange): Promise<void> {
    if (change.kind === 'newHall') return this.validateNewHall(change);
    const isReopening = change.kind === 'closure' && !change.isClosed;
    const hall = await (isReopening
      ? this.hallsService.getHall(change.hallId)
      : this.hallsService.getOperatingHall(change.hallId));
    if (change.kind !== 'position') return;
    validatePosition(change, hall, MAX_POSITION_CORRECTION_M);
    await this.validatePrefecture(change, hall.prefecture);
  }

  private async validateNewHall(change: NewHallChange): Promise<void> {
    if (change.accuracyM !== null) validateAccuracy(change.accuracyM);
    await this.validatePrefecture(change, change.prefecture);
    await this.hallsService.validateUnlisted(convertToHallRecord(change));
  }

  private async validatePrefecture(position: Coordinates, prefecture: Prefecture): Promise<void> {
    if (!(await this.hallDirectoryService.isInPrefecture(position, prefecture)))
      throw new ApiError('position_outside_prefecture', `lat and lng are outside prefecture (${prefecture})`);
  }

  private getObservationDate(change: HallChange): string {
    const today = getTokyoDate(this.clock.getCurrentDate());
    if (change.kind !== 'installedModels' || !change.observedOn) return today;
    if (change.observedOn > today)
      throw new ApiError('validation_failed', `observedOn (${change.observedOn}) is after today (${today})`);
    return change.observedOn;
  }

  private async addBaseModels(change: HallChange): Promise<HallChange> {
    if (change.kind !== 'installedModels') return change;
    const baseModels =
      change.baseModels ?? (await this.hallsService.getHallDetail(change.hallId)).installedModels;
    return resolveChangeModels({ ...change, baseModels }, await this.modelsService.listModels());
  }
}
