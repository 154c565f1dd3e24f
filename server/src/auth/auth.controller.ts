import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApiErrors } from '../common/errors/api-errors.decorator.js';
import { RateLimit } from '../rate-limits/rate-limit.decorator.js';
import { ApiSession, CurrentSession, Public } from '../sessions/session.decorators.js';
import { type ActiveSession, SessionsService } from '../sessions/sessions.service.js';
import { AuthService } from './auth.service.js';
import { RequestCodeDto } from './dto/request-code.dto.js';
import { SignInDto } from './dto/sign-in.dto.js';
import { VerifyCodeDto } from './dto/verify-code.dto.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @RateLimit('signInRequests', 'codes')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The mail server accepted the email with the code.' })
  @ApiErrors('invalid_request', 'mail_unavailable', 'unavailable')
  requestCode(@Body() { email }: RequestCodeDto): Promise<void> {
    return this.authService.sendCode(email);
  }

  @Post('verify')
  @Public()
  @RateLimit('signInRequests', 'guesses')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SignInDto, description: 'A new session.' })
  @ApiErrors('invalid_request', 'invalid_code', 'unavailable')
  verifyCode(@Body() { email, code }: VerifyCodeDto): Promise<SignInDto> {
    return this.authService.verifyCode(email, code);
  }

  @Delete('session')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiSession()
  @ApiNoContentResponse({ description: 'The token is revoked.' })
  revokeSession(@CurrentSession() session: ActiveSession): Promise<void> {
    return this.sessionsService.revokeSession(session);
  }
}
