import { z } from 'zod';
import type { SecureStorage } from '../../platform/secureStorage';
import { BackupError } from '../BackupError';
import type { Authorizer } from './Authorizer';
import type { DriveConfig } from './driveConfig';
import { retryWithBackoff } from './retryWithBackoff';
import { parseBody, sendRequest, type HttpRequest, type HttpResponse } from './sendRequest';
import { toDriveError } from './toDriveError';

/** The label is stored with the token so that it can be shown offline. */
const credentialsSchema = z.object({ refreshToken: z.string(), accountLabel: z.string() });
type Credentials = z.infer<typeof credentialsSchema>;

const aboutSchema = z.object({ user: z.object({ displayName: z.string(), emailAddress: z.string().optional() }) });

/** Sends authorized Drive requests. The access token stays in memory, and the refresh token in secure storage. */
export class DriveClient {
  private accessToken: string | null = null;

  constructor(
    readonly config: DriveConfig,
    private readonly authorizer: Authorizer,
    private readonly secureStorage: SecureStorage,
  ) {}

  async signIn(): Promise<void> {
    const tokens = await this.authorizer.requestTokens();
    if (tokens === null) return;
    const url = this.buildUrl('/drive/v3/about', { fields: 'user(displayName,emailAddress)' });
    const { user } = parseBody(await this.sendWithToken({ url }, tokens.accessToken), aboutSchema);
    await this.saveCredentials({
      refreshToken: tokens.refreshToken,
      accountLabel: user.emailAddress ?? user.displayName,
    });
    this.accessToken = tokens.accessToken;
  }

  /** Does not revoke the grant, which would also sign out the user's other devices. */
  async signOut(): Promise<void> {
    this.accessToken = null;
    await this.secureStorage.deleteItem('driveCredentials');
  }

  async getAccountLabel(): Promise<string | null> {
    return (await this.readCredentials())?.accountLabel ?? null;
  }

  buildUrl(path: string, parameters: Record<string, string> = {}): string {
    return `${this.config.apiOrigin}${path}?${new URLSearchParams(parameters).toString()}`;
  }

  /** Refreshes the access token once after a 401. Throws for an error status, and signs out if access is lost. */
  async sendWithoutBackoff(request: HttpRequest): Promise<HttpResponse> {
    let response = await this.sendWithToken(request, this.accessToken ?? (await this.refreshAccessToken()));
    if (response.status === 401) response = await this.sendWithToken(request, await this.refreshAccessToken());
    if (response.status < 400) return response;
    const error = toDriveError(response);
    if (error.kind === 'unauthorized') await this.signOut();
    throw error;
  }

  sendWithBackoff(request: HttpRequest): Promise<HttpResponse> {
    return retryWithBackoff(() => this.sendWithoutBackoff(request), this.config.retryBaseDelayMs);
  }

  private sendWithToken(request: HttpRequest, accessToken: string): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return sendRequest({ ...request, headers }, this.config.timeoutMs);
  }

  private async refreshAccessToken(): Promise<string> {
    const credentials = await this.readCredentials();
    if (credentials === null) throw new BackupError('unauthorized', 'no refreshToken is stored');
    const tokens = await this.authorizer.refreshTokens(credentials.refreshToken);
    if (tokens === null) {
      await this.signOut();
      throw new BackupError('unauthorized', 'refreshToken has expired or been revoked');
    }
    if (tokens.refreshToken !== credentials.refreshToken) {
      await this.saveCredentials({ ...credentials, refreshToken: tokens.refreshToken });
    }
    this.accessToken = tokens.accessToken;
    return tokens.accessToken;
  }

  private async readCredentials(): Promise<Credentials | null> {
    const json = await this.secureStorage.getItem('driveCredentials');
    return json === null ? null : credentialsSchema.parse(JSON.parse(json));
  }

  private saveCredentials(credentials: Credentials): Promise<void> {
    return this.secureStorage.setItem('driveCredentials', JSON.stringify(credentials));
  }
}
