import { Injectable } from '@nestjs/common';
import { ApiError } from '../../http/api-error.ts';
import { BlocksRepository } from './blocks.repository.ts';
import type { BlockedUser } from './blocks.schemas.ts';

@Injectable()
export class BlocksService {
  constructor(private readonly blocksRepository: BlocksRepository) {}

  listBlockedUsers(blockerId: string): Promise<BlockedUser[]> {
    return this.blocksRepository.listBlockedUsers(blockerId);
  }

  async blockUser(blockerId: string, userId: string): Promise<void> {
    await this.blocksRepository.insertBlock(blockerId, userId);
    if (!(await this.blocksRepository.hasBlock(blockerId, userId)))
      throw new ApiError('not_found', `userId (${userId}) is not another user`);
  }

  unblockUser(blockerId: string, userId: string): Promise<void> {
    return this.blocksRepository.deleteBlock(blockerId, userId);
  }
}
