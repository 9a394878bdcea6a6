import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { AuthorRemovalEvent, ContentRemovalEvent, NewPostEvent } from './posts.events.ts';

type PayloadsByEvent = {
  'post:new': NewPostEvent;
  'content:removed': ContentRemovalEvent;
  'author:removed': AuthorRemovalEvent;
};

@Injectable()
export class PostEventsService {
  constructor(private readonly realtimeService: RealtimeService) {}

  /** Sends `event` to every connected client once `transaction` has committed. */
  broadcastEvent<Event extends keyof PayloadsByEvent>(
    transaction: Transaction,
    event: Event,
    payload: PayloadsByEvent[Event],
  ): void {
    transaction.runAfterCommit(() => this.realtimeService.emitToAll(event, payload));
  }
}
