import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { HealthCheckService, TypeOrmHealthIndicator } from '@nestjs/terminus';
import { ApiErrors } from '../common/errors/api-errors.decorator.js';
import { Public } from '../sessions/session.decorators.js';
import { HealthDto } from './dto/health.dto.js';

const DATABASE_TIMEOUT_MS = 2000;

// The route is public and phones poll it, so its request rate must not reach the database.
const DATABASE_CACHE_MS = 1000;

@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly database: TypeOrmHealthIndicator,
  ) {}

  @Get()
  @Public()
  @ApiOkResponse({ type: HealthDto, description: 'The server can reach its database.' })
  @ApiErrors('unavailable')
  async checkHealth(): Promise<HealthDto> {
    await this.health.check([
      this.database
        .pingCheck('database')
        .withTimeout(DATABASE_TIMEOUT_MS)
        .cacheFor(DATABASE_CACHE_MS),
    ]);
    return { status: 'ok' };
  }
}
