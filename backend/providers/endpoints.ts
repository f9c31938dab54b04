interface OAuthEndpoints {
  authorization: string;
  token: string;
}

/** Where the outside services are. The entry point hands these in. */
export interface Endpoints {
  google: OAuthEndpoints & { keys: string; issuers: string[] };
  twitter: OAuthEndpoints & { currentUser: string };
  /** With no slash at the end. */
  googleTasks: string;
}

export const LIVE_ENDPOINTS: Endpoints = {
  google: {
    authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
    token: 'https://oauth2.googleapis.com/token',
    keys: 'https://www.googleapis.com/oauth2/v3/certs',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
  },
  twitter: {
    authorization: 'https://x.com/i/oauth2/authorize',
    token: 'https://api.x.com/2/oauth2/token',
    currentUser: 'https://api.x.com/2/users/me',
  },
  googleTasks: 'https://tasks.googleapis.com/tasks/v1',
};
