export interface MailTables {
  /** Messages that the mail server has not taken yet. */
  mail: {
    id: string;
    /** Encrypted, because invites and sign-in links carry tokens. */
    sealedMessage: string;
    attempts: number;
    sendAt: number;
    createdAt: number;
  };
}
