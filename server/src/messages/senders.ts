export interface Mail {
  subject: string;
  text: string;
  html: string;
}

// Each resolves when the message has been accepted for delivery.

export interface Mailer {
  send(to: string, mail: Mail): Promise<void>;
}

export interface SmsSender {
  /** `to` is an international number with a plus sign. */
  send(to: string, text: string): Promise<void>;
}
