import { applicationId } from 'expo-application';
import { AuthRequest, Prompt } from 'expo-auth-session';
import { BackupError } from '../BackupError';
import type { AuthorizationGrant } from './createOAuthAuthorizer';
import { APP_DATA_SCOPE } from './driveConfig';

const AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';

/** Opens Google's consent page in the system browser. AuthRequest adds the PKCE challenge and checks state. */
export async function requestBrowserGrant(clientId: string): Promise<AuthorizationGrant | null> {
  if (applicationId === null) throw new Error('applicationId must not be null');
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({ clientId, redirectUri, scopes: [APP_DATA_SCOPE], prompt: Prompt.SelectAccount });
  const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });
  if (result.type !== 'success' && result.type !== 'error') return null;
  const { code, error } = result.params;
  if (error === 'access_denied') return null;
  if (result.type === 'error' || code === undefined || request.codeVerifier === undefined) {
    throw new BackupError('sign_in_failed', 'authorization response has no valid code', { cause: result.error });
  }
  return { code, codeVerifier: request.codeVerifier, redirectUri };
}
