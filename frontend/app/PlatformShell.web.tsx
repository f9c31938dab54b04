import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState, type ReactNode } from 'react';
import { CONSENT_RETURN } from '@foredue/core/api/auth';
import { SECOND } from '@foredue/core/time/units';
import { OpenElsewhere } from '@/components/browser/OpenElsewhere';
import { UpdateBanner } from '@/components/browser/UpdateBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { claimDatabase, hasYielded } from '@/services/browser/onlyTab';

function OnlyTab({ children }: { children: ReactNode }): ReactNode {
  const [hasDatabase, setHasDatabase] = useState(false);
  const [isKeptWaiting, setIsKeptWaiting] = useState(false);

  useEffect(() => {
    void claimDatabase().then(() => setHasDatabase(true));
    // Otherwise a browser that is short of space may throw the student's work away.
    void navigator.storage.persist();
    // A tab with unsaved text asks its student before it lets go.
    const timer = setTimeout(() => setIsKeptWaiting(true), 2 * SECOND);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <UpdateBanner />
      {hasDatabase ? children : isKeptWaiting && <OpenElsewhere />}
    </>
  );
}

export function PlatformShell({ children }: { children: ReactNode }): ReactNode {
  // The consent pop-up must hand its result over without taking the database from its opener.
  const isConsentPopup = location.pathname === CONSENT_RETURN.web;
  useEffect(() => {
    if (isConsentPopup) maybeCompleteAuthSession();
  }, [isConsentPopup]);

  if (isConsentPopup)
    return <EmptyState level={1} icon="checkmark" title="You can close this window" />;
  return hasYielded ? <OpenElsewhere /> : <OnlyTab>{children}</OnlyTab>;
}
