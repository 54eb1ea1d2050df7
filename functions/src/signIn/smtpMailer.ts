import type { Mailer } from '../services';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return {
    async sendMail(mail) {
      // Imported on demand, to keep it out of the cold start of every other function.
      const { createTransport } = await import('nodemailer');
      await createTransport(smtpUrl).sendMail({ ...mail, from });
    },
  };
}
