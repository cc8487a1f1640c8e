export interface Sms {
  /** As +84912345678. */
  to: string;
  /** At most 160 plain letters, digits and punctuation. */
  text: string;
}

export interface SmsGateway {
  /** Rejects unless the gateway took the message. */
  send(sms: Sms): Promise<void>;
}
