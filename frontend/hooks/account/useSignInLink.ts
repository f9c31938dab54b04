import { useNavigation } from '@react-navigation/native';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ApiError } from '@/services/api/api';
import { inspectLink, signInByMail } from '@/store/account/signIn';
import { selectSignedIn } from '@/store/account/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useTask, type Task } from '../feedback/useTask';
import { useSignOut } from './useSignOut';

type Outcome = { email: string } | { problem: string };

export interface SignInLink {
  /** Undefined while the link is being checked. */
  outcome?: Outcome;
  proceed: Task;
  /** In a phone's browser, the address that hands the link to the installed app. */
  appUrl?: string;
}

const isPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);
const INCOMPLETE = { problem: 'This link is incomplete, send a new one' };

export function useSignInLink(): SignInLink {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const signedInAs = useAppSelector(selectSignedIn)?.user;
  const token = useLinkingURL()?.match(/#token=([\w-]+)/)?.[1];
  const [outcome, setOutcome] = useState<Outcome>();
  const [wasSignedIn] = useState(signedInAs !== undefined);

  useEffect(() => {
    if (!token) return;
    // The native module caches the URL, so a JavaScript reload would open this link again.
    clearInitialURL();
    dispatch(inspectLink(token))
      .then(({ email, wasAskedHere }) =>
        // Someone else's link would take this device's work into their account, so others ask first.
        wasAskedHere && !wasSignedIn ? dispatch(signInByMail({ token })) : setOutcome({ email }),
      )
      .catch((error: unknown) =>
        setOutcome({
          problem: error instanceof ApiError ? error.message : 'Signing in didn’t work',
        }),
      );
  }, [dispatch, token, wasSignedIn]);

  const proceed = useTask(async () => {
    const isSameAccount = outcome && 'email' in outcome && outcome.email === signedInAs?.email;
    if (token && (isSameAccount || (await signOut()))) await dispatch(signInByMail({ token }));
    // Any other sign-in changes the owner, which closes this screen.
    if (isSameAccount && navigation.isFocused()) navigation.goBack();
  });

  return {
    outcome: token ? outcome : INCOMPLETE,
    proceed,
    appUrl: isPhoneBrowser ? `foredue://sign-in#token=${token}` : undefined,
  };
}
