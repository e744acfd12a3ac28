import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import type { Scan } from '../../../domain/scan/scan';
import { useProductRecord } from '../../../hooks/scan/useProductRecord';
import { useVoice } from '../../../hooks/useVoice';
import { wordProductRecord } from '../../../wording/scan/wordProductRecord';

export function DiaryLine({ scan }: { scan: Scan }): ReactElement | null {
  const voice = useVoice();
  const record = useProductRecord(scan);
  return record && <Notice icon="menu-book" text={wordProductRecord(record, voice)} />;
}
