export interface TestLogin {
  /** The provider's id for the person. */
  id: string;
  name: string;
  /** Shown under the name on the consent page. */
  hint: string;
  claims?: Record<string, unknown>;
}

function googleLogin(id: string, name: string, email: string, hd?: string): TestLogin {
  return { id, name, hint: email, claims: { email, email_verified: true, hd } };
}

/** Google vouches for the first two addresses, so they share accounts with e-mail sign-in. */
export const GOOGLE_LOGINS = [
  googleLogin('1001', 'Maya Okafor', 'maya.foredue.test@gmail.com'),
  googleLogin('1002', 'Leo Tanaka', 'leo@hillside.example', 'hillside.example'),
  googleLogin('1003', 'Noor Haddad', 'noor@mailbox.example'),
];

export const TWITTER_LOGINS: TestLogin[] = [
  { id: '2001', name: 'Sam Rivera', hint: '@sam_revises' },
  { id: '2002', name: 'Ines Moreau', hint: '@ines_reads' },
];
