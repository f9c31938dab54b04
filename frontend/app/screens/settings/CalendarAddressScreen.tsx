import type { ReactNode } from 'react';
import { NeedsAccount } from '@/components/account/NeedsAccount';
import { CalendarAddressView } from '@/components/calendarAddress/CalendarAddressView';
import { Screen } from '@/components/ui/Screen';
import { selectSignedIn } from '@/store/account/slice';
import { useAppSelector } from '@/store/hooks';

export default function CalendarAddressScreen(): ReactNode {
  const signedIn = useAppSelector(selectSignedIn);
  return (
    <Screen title="Calendar address">
      {signedIn ? (
        <CalendarAddressView />
      ) : (
        <NeedsAccount
          title="This needs an account"
          detail="With an account, any calendar can show your deadlines and planned sessions. All your work comes with you."
        />
      )}
    </Screen>
  );
}
