interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Obtains OAuth tokens for the app data scope, and stores none. */
export interface Authorizer {
  /** Resolves to null if the user cancels. */
  requestTokens(): Promise<Tokens | null>;
  /** Resolves to null if refreshToken has expired or been revoked. */
  refreshTokens(refreshToken: string): Promise<Tokens | null>;
}
