import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type NodemailerError, type Transporter } from 'nodemailer';
import { ApiError } from '../common/errors/api-error.js';
import { Settings } from '../config/settings.js';

// Below the app's 15 s request timeout, so that an unresponsive mail server is reported as such.
const SMTP_TIMEOUT_MS = 10_000;

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(settings: Settings) {
    this.transporter = createTransport(
      {
        url: settings.SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: settings.MAIL_FROM },
    );
  }

  async sendEmail(address: string, content: EmailContent): Promise<void> {
    try {
      await this.transporter.sendMail({ to: { name: '', address }, ...content });
    } catch (error) {
      // The error's message is not logged, because SMTP replies quote the recipient.
      const { code, responseCode } = error as NodemailerError;
      this.logger.error({ code, responseCode }, 'SMTP delivery failed');
      throw new ApiError('mail_unavailable', 'We could not send the email. Try again shortly.', 30);
    }
  }
}
