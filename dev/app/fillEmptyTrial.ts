import { deviceClock } from '@/services/device/clock';
import { save } from '@/store/records/thunks';
import type { AppStore } from '@/store/store';
import { sampleTerm } from '../sample/sampleTerm';

/** Loads the sample term whenever the trial opens with no submissions. */
export function fillEmptyTrial(store: AppStore): void {
  let wasTrial = false;
  store.subscribe(() => {
    const { account, records } = store.getState();
    const isTrial = account.session === 'trial' && !account.awaitsPast;
    const hasJustOpened = isTrial && !wasTrial;
    wasTrial = isTrial;
    if (hasJustOpened && records.submission.size === 0)
      void store.dispatch(save(sampleTerm(deviceClock())));
  });
}
