import 'reflect-metadata';
import { Type } from 'class-transformer';
import { IsIn, IsInt, IsNotEmpty, Matches, Max, Min } from 'class-validator';

export const DEVELOPMENT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/stillgood';

function IntegerSetting(minimum: number, maximum = 1_000_000): PropertyDecorator {
  const decorators = [Type(() => Number), IsInt(), Min(minimum), Max(maximum)];
  return (target, key) => decorators.forEach(decorate => decorate(target, key));
}

/** The environment variables that the server reads. docs/deployment.md describes each one. */
export class Settings {
  readonly NODE_ENV: string = 'production';

  @IntegerSetting(0, 65_535)
  readonly PORT: number = 3000;

  readonly HOST?: string;

  @IsIn(['debug', 'info', 'warn', 'error', 'silent'])
  readonly LOG_LEVEL: string = 'info';

  @Matches(/^postgres(ql)?:\/\//, { message: '$property must be a postgres:// URL' })
  readonly DATABASE_URL: string = '';

  @Matches(/^smtps?:\/\/./, { message: '$property must be an smtp:// or smtps:// URL' })
  readonly SMTP_URL: string = '';

  @Matches(/\S@\S/, { message: '$property must contain an email address' })
  readonly MAIL_FROM: string = '';

  @IsNotEmpty()
  readonly AUTH_SECRET: string = '';

  readonly TLS_CERT_FILE?: string;

  readonly TLS_KEY_FILE?: string;

  @IntegerSetting(0, 10)
  readonly TLS_PROXY_HOPS: number = 0;

  @IntegerSetting(1, 3650)
  readonly SESSION_IDLE_DAYS: number = 90;

  @IntegerSetting(1)
  readonly SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR: number = 120;

  @IntegerSetting(1)
  readonly CODES_PER_EMAIL_PER_HOUR: number = 10;

  @IntegerSetting(1)
  readonly GUESSES_PER_EMAIL_PER_DAY: number = 30;

  @IntegerSetting(1)
  readonly UPLOADS_PER_ACCOUNT_PER_HOUR: number = 300;

  @IntegerSetting(1)
  readonly CATALOGUE_REQUESTS_PER_ACCOUNT_PER_HOUR: number = 300;

  @IntegerSetting(1, 64)
  readonly RECEIPT_WORKERS: number = 2;

  @IntegerSetting(1, 64)
  readonly VOICE_WORKERS: number = 1;

  @IntegerSetting(0, 100)
  readonly QUEUED_UPLOADS_PER_WORKER: number = 8;

  @IntegerSetting(1, 600)
  readonly PARSE_TIMEOUT_SECONDS: number = 40;

  @IntegerSetting(1, 600)
  readonly SHUTDOWN_TIMEOUT_SECONDS: number = 60;

  get isTlsRequired(): boolean {
    return this.NODE_ENV !== 'development' && this.NODE_ENV !== 'test';
  }
}
