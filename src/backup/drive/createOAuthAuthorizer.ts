import { z } from 'zod';
import { BackupError } from '../BackupError';
import type { Authorizer } from './Authorizer';
import { APP_DATA_SCOPE, type DriveConfig } from './driveConfig';
import { TransientError } from './retryWithBackoff';
import { isTransientStatus, parseBody, sendRequest, tryParseBody, type HttpResponse } from './sendRequest';

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

interface OAuthOptions {
  config: DriveConfig;
  clientId: string;
  /** Shows the consent page. Resolves to null if the user cancels. */
  requestGrant: (clientId: string) => Promise<AuthorizationGrant | null>;
}

const exchangeSchema = z.object({ access_token: z.string(), refresh_token: z.string(), scope: z.string() });
const refreshSchema = z.object({ access_token: z.string(), refresh_token: z.string().optional() });
const errorSchema = z.object({ error: z.string() });

/** The authorization code flow with PKCE. expo-auth-session's token calls have no timeout and ignore the status. */
export function createOAuthAuthorizer({ config, clientId, requestGrant }: OAuthOptions): Authorizer {
  async function sendTokenRequest(fields: Record<string, string>): Promise<HttpResponse> {
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    const body = new URLSearchParams({ ...fields, client_id: clientId }).toString();
    const response = await sendRequest({ url: config.tokenUrl, method: 'POST', headers, body }, config.timeoutMs);
    if (isTransientStatus(response.status)) {
      throw new TransientError('refused', `token request returned status ${response.status}`);
    }
    return response;
  }

  return {
    async requestTokens() {
      const grant = await requestGrant(clientId);
      if (grant === null) return null;
      const response = await sendTokenRequest({
        grant_type: 'authorization_code',
        code: grant.code,
        code_verifier: grant.codeVerifier,
        redirect_uri: grant.redirectUri,
      });
      const body = tryParseBody(response, exchangeSchema);
      if (!body?.scope.split(' ').includes(APP_DATA_SCOPE)) {
        const message = `code exchange with status ${response.status} did not grant scope ${APP_DATA_SCOPE}`;
        throw new BackupError('sign_in_failed', message);
      }
      return { accessToken: body.access_token, refreshToken: body.refresh_token };
    },

    async refreshTokens(refreshToken) {
      const response = await sendTokenRequest({ grant_type: 'refresh_token', refresh_token: refreshToken });
      if (tryParseBody(response, errorSchema)?.error === 'invalid_grant') return null;
      const body = parseBody(response, refreshSchema);
      return { accessToken: body.access_token, refreshToken: body.refresh_token ?? refreshToken };
    },
  };
}
