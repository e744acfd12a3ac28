import { useEffect, useRef, useState } from 'react';
import { reportFailedSave } from '../../actions/feedback';
import { scanBarcode } from '../../actions/scan/scanBarcode';
import { needsItsList } from '../../actions/scan/scanCache';
import { hasIngredients, type Barcode } from '../../domain/barcodes/barcode';
import type { Reading, Sighting } from '../../domain/barcodes/BarcodeReader';
import type { Size } from '../../domain/camera/framing';
import { tick } from '../../services/camera/tick';
import { awaitList, useScanSession } from '../../stores/scanSession';
import { useAppNavigation } from '../useAppNavigation';

/** How long a remark stays after its code was last seen: time to read it, and to tap. */
const REMARK_MS = 2500;

export interface BarcodeScanning {
  /** A code in view that opens nothing by itself. */
  remark: Reading | null;
  /** Call when the camera starts looking for barcodes. */
  resume: () => void;
  onSighting: (sighting: Sighting, view: Size) => void;
  /** Stores a scan of a typed code and shows it. Rejects when it can't be stored. */
  open: (barcode: Barcode) => Promise<void>;
  /** The same for a code in view. For a new product, the camera stays on and asks for its list. */
  read: (barcode: Barcode) => Promise<void>;
}

/** `inHand` is the barcode that the screen is about already. Seeing it again, as the pack is turned, does nothing. */
export function useBarcodeScanning(screen: 'Scan' | 'ScanResult', inHand?: string | null): BarcodeScanning {
  const navigation = useAppNavigation();
  const reader = useScanSession((session) => session.reader);
  const [remark, setRemark] = useState<Reading | null>(null);
  // The camera reports again before React has rendered.
  const busy = useRef(false);
  const remarkTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(remarkTimer.current), []);

  const show = (scanId: string, byCamera: boolean): void => {
    // Someone who moved on during a slow lookup finds the scan in History.
    if (!navigation.isFocused()) return;
    const needsList = needsItsList(scanId);
    awaitList(needsList ? scanId : null, byCamera);
    if (needsList && byCamera) {
      if (screen === 'ScanResult') navigation.popTo('Tabs', { screen: 'Scan' });
      return;
    }
    const params = { scanId, keepsScanning: byCamera };
    if (screen === 'ScanResult') navigation.replace('ScanResult', params);
    else navigation.navigate('ScanResult', params);
  };

  const store = async (barcode: Barcode, byCamera: boolean): Promise<void> => {
    busy.current = true;
    setRemark(null);
    try {
      show(await scanBarcode(barcode), byCamera);
    } finally {
      reader.hold(barcode.key, performance.now());
      busy.current = false;
    }
  };

  const showRemark = (reading: Reading): void => {
    setRemark((shown) =>
      shown?.outcome === reading.outcome && shown.barcode.key === reading.barcode.key ? shown : reading,
    );
    clearTimeout(remarkTimer.current);
    remarkTimer.current = setTimeout(() => setRemark(null), REMARK_MS);
  };

  const onSighting = (sighting: Sighting, view: Size): void => {
    if (busy.current || !navigation.isFocused()) return;
    const product = inHand ? { key: inHand, awaitsList: screen === 'Scan' } : undefined;
    const reading = reader.see(sighting, view, performance.now(), product);
    if (!reading) return;
    const { outcome, barcode } = reading;
    if (outcome === 'accepted') tick();
    if (outcome === 'accepted' && hasIngredients(barcode.kind)) store(barcode, true).catch(reportFailedSave);
    else showRemark(reading);
  };

  return {
    remark,
    resume: () => reader.resume(performance.now()),
    onSighting,
    open: (barcode) => store(barcode, false),
    read: (barcode) => store(barcode, true),
  };
}
