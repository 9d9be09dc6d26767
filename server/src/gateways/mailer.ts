import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export interface Email {
  senderName: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail({senderName, ...email}) {
      await transport.sendMail({...email, from: {name: senderName, address: senderAddress}});
    },
  };
}
