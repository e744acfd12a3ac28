import { useEffect, useState } from 'react';
import { isOnline, watchConnection } from '../../services/network/network';

/** Undefined until the phone has answered. */
export function useIsOnline(): boolean | undefined {
  const [online, setOnline] = useState<boolean>();
  useEffect(() => {
    void isOnline().then((atFirst) => setOnline((reported) => reported ?? atFirst));
    return watchConnection(setOnline);
  }, []);
  return online;
}
