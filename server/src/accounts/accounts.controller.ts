import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { ApiSession, CurrentSession } from '../sessions/session.decorators.js';
import type { ActiveSession } from '../sessions/sessions.service.js';
import { AccountsService } from './accounts.service.js';

@Controller('account')
export class AccountsController {
  constructor(private readonly accountsService: AccountsService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiSession()
  @ApiNoContentResponse({ description: 'The account and all of its sessions are deleted.' })
  deleteAccount(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.accountsService.deleteAccount(session.uid);
  }
}
