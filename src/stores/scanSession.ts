import { create } from 'zustand';
import { BarcodeReader } from '../domain/barcodes/BarcodeReader';

interface ScanSession {
  /** One for every camera, so that a product that was just read on one screen is not read again on the next. */
  reader: BarcodeReader;
  /** The last scan, if it has no list. Whatever list is entered from Scan goes to it. */
  awaitedId: string | null;
  /** Whether Scan's camera has turned to that list. */
  asksForList: boolean;
}

const newSession = (): ScanSession => ({ reader: new BarcodeReader(), awaitedId: null, asksForList: false });

/** What the cameras of Scan and Scan Result share. */
export const useScanSession = create<ScanSession>(newSession);

export function awaitList(awaitedId: string | null, asksForList: boolean): void {
  useScanSession.setState({ awaitedId, asksForList });
}

export function endScanSession(): void {
  useScanSession.setState(newSession());
}
