import { useState, type ReactNode } from 'react';
import { AddressStep } from '@/components/account/AddressStep';
import { InboxStep } from '@/components/account/InboxStep';

export default function EmailSignInScreen(): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  return sentTo ? (
    <InboxStep email={sentTo} onChangeAddress={() => setSentTo(undefined)} />
  ) : (
    <AddressStep onSent={setSentTo} />
  );
}
